// Paths are relative to the documents directory, which moves between launches on iOS.

export const PROJECTS_DIRECTORY = 'projects';

export function getProjectDirectory(projectId) {
  return `${PROJECTS_DIRECTORY}/${projectId}`;
}

export function getPhotoPath(projectId, photoId) {
  return `${getProjectDirectory(projectId)}/${photoId}.jpg`;
}

export function getPhotoProjectId(photoPath) {
  const [, projectId] = photoPath.split('/');
  return projectId;
}
