export const catalogImportRoutes = {};
