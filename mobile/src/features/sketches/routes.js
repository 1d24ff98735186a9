export const sketchRoutes = [];
