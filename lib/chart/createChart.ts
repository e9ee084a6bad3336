import { createAdultChart } from './adultChart';
import type { ChartModel, ChartRequest } from './chartModel';
import { createChildChart } from './childChart';

export function createChart(request: ChartRequest): ChartModel {
  return request.profile.kind === 'adult' ? createAdultChart(request) : createChildChart(request);
}
