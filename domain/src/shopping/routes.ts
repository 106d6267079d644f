export const shoppingRoutes = {};
