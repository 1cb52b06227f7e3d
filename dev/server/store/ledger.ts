import sql from 'sql-template-tag';
import type {Call} from '../../../server/context';

/** A customer's one subscription, in the fields of Apple's transactions. */
export interface Sale {
  transactionId: string;
  originalTransactionId: string;
  productId: string;
  appAccountToken: string;
  purchaseDate: number;
  expiresDate: number;
}

// The sign-in plays the Apple Account, so a subscription outlives a deleted user.
const customerOf = ({viewer}: Call) => sql`
  select md5(auth_provider || auth_subject) as id from users where id = ${viewer.id}`;

export async function findSale(call: Call): Promise<Sale | undefined> {
  const row = await call.db.first<{sale: Sale}>(
    sql`select sale from dev.sales where customer = (${customerOf(call)})`,
  );
  return row?.sale;
}

/** Replaces what the caller had bought. */
export async function sell(call: Call, productId: string, expiresAt: Date) {
  const customer = await call.db.one<{id: string}>(customerOf(call));
  const sale: Sale = {
    transactionId: customer.id,
    originalTransactionId: customer.id,
    productId,
    appAccountToken: call.viewer.id,
    purchaseDate: call.now.getTime(),
    expiresDate: expiresAt.getTime(),
  };
  await call.db.run(sql`
    insert into dev.sales values (${customer.id}, ${JSON.stringify(sale)})
    on conflict (customer) do update set sale = excluded.sale`);
  return sale;
}
