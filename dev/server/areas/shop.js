// Stand-ins and sample content for shop.
export const shopDev = {};
