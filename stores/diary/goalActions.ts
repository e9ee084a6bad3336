import type { Goal } from '@/lib/diary/types';
import { getGoalKey } from '@/storage/keys';

import {
  runOnDiary,
  updateDiaryState,
  type DiaryDependencies,
  type DiaryWriteResult,
} from './diaryState';

export interface GoalActions {
  saveGoal: (goal: Goal) => Promise<DiaryWriteResult>;
  removeGoal: (profileId: string) => Promise<DiaryWriteResult>;
}

export function createGoalActions(dependencies: DiaryDependencies): GoalActions {
  const { store } = dependencies;
  return {
    saveGoal: (goal) =>
      runOnDiary<DiaryWriteResult>(dependencies, goal.profileId, async (_diary, writer) => {
        await writer.writeValue(getGoalKey(goal.profileId), goal);
        updateDiaryState(store, goal.profileId, { goal });
        return { status: 'saved' };
      }),

    removeGoal: (profileId) =>
      runOnDiary<DiaryWriteResult>(dependencies, profileId, async (_diary, writer) => {
        await writer.removeKeys([getGoalKey(profileId)]);
        updateDiaryState(store, profileId, { goal: null });
        return { status: 'saved' };
      }),
  };
}
