// Products, checkout and orders.
export const shopArea = {};
