import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import {evaluatePoint, getPointPhotoStatus} from '@sokuten/core';

import {
  getPhotosByPointId,
  selectProject,
  selectProjectSections,
} from './projectSelectors.js';

// Progress is cached per point, item and work type, so that an entry recounts only its own item.

const EMPTY_PROGRESS = {
  pointCount: 0,
  measuredCount: 0,
  passedCount: 0,
  failedCount: 0,
  unphotographedCount: 0,
  outdatedCount: 0,
  photoCount: 0,
  updatedAt: '',
};

const getCachedJudgement = weakMapMemoize(
  (unit, standardMin, standardMax, point) =>
    evaluatePoint({unit, standardMin, standardMax}, point).judgement,
);

export function judgePoint({unit, standardMin, standardMax}, point) {
  return getCachedJudgement(unit, standardMin, standardMax, point);
}

export const getItemProgress = weakMapMemoize((item, photosByPointId) => {
  const progress = {
    ...EMPTY_PROGRESS,
    pointCount: item.points.length,
    photoCount: item.photos.length,
    updatedAt: item.updatedAt,
  };
  for (const point of item.points) {
    const judgement = judgePoint(item, point);
    const photoStatus = getPointPhotoStatus(
      point,
      photosByPointId.get(point.id),
    );
    progress.measuredCount += Number(point.actualValue !== null);
    progress.passedCount += Number(judgement === 'pass');
    progress.failedCount += Number(judgement === 'fail');
    progress.unphotographedCount += Number(photoStatus === 'none');
    progress.outdatedCount += Number(photoStatus === 'outdated');
  }
  return progress;
});

function addProgress(left, right) {
  return {
    pointCount: left.pointCount + right.pointCount,
    measuredCount: left.measuredCount + right.measuredCount,
    passedCount: left.passedCount + right.passedCount,
    failedCount: left.failedCount + right.failedCount,
    unphotographedCount: left.unphotographedCount + right.unphotographedCount,
    outdatedCount: left.outdatedCount + right.outdatedCount,
    photoCount: left.photoCount + right.photoCount,
    updatedAt:
      left.updatedAt > right.updatedAt ? left.updatedAt : right.updatedAt,
  };
}

const getWorkTypeProgress = weakMapMemoize(items => {
  const photosByPointId = getPhotosByPointId(items);
  return items
    .map(item => getItemProgress(item, photosByPointId))
    .reduce(addProgress, EMPTY_PROGRESS);
});

/** The project's counts, and the time of its latest change as `updatedAt`. */
export const selectProjectProgress = createSelector(
  [selectProject, selectProjectSections],
  (project, sections) =>
    sections
      .map(section => getWorkTypeProgress(section.items))
      .reduce(addProgress, {
        ...EMPTY_PROGRESS,
        updatedAt: project?.updatedAt ?? '',
      }),
);
