// The kinds of thing that can be paid for. An area lists its own under `payables`, each with:
//   subject            what the buyer reads in Alipay; never a user's text, and none of / = &
//   lock(ctx, id)      locks its row and gives { payerId, amountFen, isDue, deadline? }, if it exists
//   markPaid(ctx, id)  called once, under that lock, when its money has arrived and is held
export const payablesOf = ({ areas }) => Object.assign({}, ...areas.map((area) => area.payables));
