// Stand-ins and sample content for payments.
export const paymentsDev = {};
