/** A weight level in kg and its slope in kg per day. */
export interface Estimate {
  level: number;
  slope: number;
}

export interface FilterState extends Estimate {
  levelVariance: number;
  covariance: number;
  slopeVariance: number;
}

const READING_VARIANCE = 0.5 ** 2;
const DAILY_LEVEL_VARIANCE = 0.1 ** 2;
const DAILY_SLOPE_VARIANCE = 0.008 ** 2;
const INITIAL_SLOPE_VARIANCE = 0.05 ** 2;
const DAILY_SLOPE_DAMPING = 0.99;
/** An unobserved drift in kg per day. Its variance grows with the square of a gap, so a long gap resets the level. */
const GAP_DRIFT = 0.04;

export function createInitialState(weightKg: number): FilterState {
  return {
    level: weightKg,
    slope: 0,
    levelVariance: READING_VARIANCE,
    covariance: 0,
    slopeVariance: INITIAL_SLOPE_VARIANCE,
  };
}

/** Returns the factors by which the slope contributes to the level and to the slope after `dayCount` days. */
function getTransition(dayCount: number): { levelGain: number; slopeDecay: number } {
  const slopeDecay = DAILY_SLOPE_DAMPING ** dayCount;
  return { levelGain: (1 - slopeDecay) / (1 - DAILY_SLOPE_DAMPING), slopeDecay };
}

export function predictState(state: FilterState, dayCount: number): FilterState {
  const { levelGain, slopeDecay } = getTransition(dayCount);
  const levelNoise = DAILY_LEVEL_VARIANCE * dayCount + (GAP_DRIFT * dayCount) ** 2;
  return {
    level: state.level + levelGain * state.slope,
    slope: slopeDecay * state.slope,
    levelVariance:
      state.levelVariance +
      levelGain * (2 * state.covariance + levelGain * state.slopeVariance) +
      levelNoise,
    covariance: slopeDecay * (state.covariance + levelGain * state.slopeVariance),
    slopeVariance: slopeDecay ** 2 * state.slopeVariance + DAILY_SLOPE_VARIANCE * levelGain,
  };
}

export function correctState(prediction: FilterState, weightKg: number): FilterState {
  const innovation = weightKg - prediction.level;
  const innovationVariance = prediction.levelVariance + READING_VARIANCE;
  const levelGain = prediction.levelVariance / innovationVariance;
  const slopeGain = prediction.covariance / innovationVariance;
  return {
    level: prediction.level + levelGain * innovation,
    slope: prediction.slope + slopeGain * innovation,
    levelVariance: (1 - levelGain) * prediction.levelVariance,
    covariance: (1 - levelGain) * prediction.covariance,
    slopeVariance: prediction.slopeVariance - slopeGain * prediction.covariance,
  };
}

/** One Rauch-Tung-Striebel step: revises `state` with the smoothed estimate from `dayCount` days later. */
export function smoothState(
  state: FilterState,
  dayCount: number,
  laterEstimate: Estimate,
): Estimate {
  const { levelGain, slopeDecay } = getTransition(dayCount);
  const { level, slope, levelVariance, covariance, slopeVariance } = predictState(state, dayCount);
  const levelError = laterEstimate.level - level;
  const slopeError = laterEstimate.slope - slope;

  // The errors times the inverse of the predicted covariance, then times the transposed transition.
  const determinant = levelVariance * slopeVariance - covariance ** 2;
  const levelTerm = (slopeVariance * levelError - covariance * slopeError) / determinant;
  const slopeTerm =
    levelGain * levelTerm +
    (slopeDecay * (levelVariance * slopeError - covariance * levelError)) / determinant;
  return {
    level: state.level + state.levelVariance * levelTerm + state.covariance * slopeTerm,
    slope: state.slope + state.covariance * levelTerm + state.slopeVariance * slopeTerm,
  };
}
