import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type NativeProduct = {
  /** The recurring price, formatted by the store. */
  price: string;
};

export type NativeTransaction = {
  /** The StoreKit transaction id, or the Play purchase token. */
  id: string;
  /** The signed transaction, or the Play purchase token. */
  token: string;
  /** `active`, `pending` or `ended`. */
  state: string;
  /** The expiry or refund time in epoch milliseconds. Google Play gives none. */
  endTime?: number;
  isFinished: boolean;
};

export interface Spec extends TurboModule {
  getProduct(productId: string): Promise<NativeProduct>;
  /** Resolves with `completed`, `pending` or `cancelled`. */
  purchase(productId: string, accountId: string | null): Promise<string>;
  /** Synchronises with the store's servers. Resolves with `completed` or `cancelled`. */
  synchronize(): Promise<string>;
  getTransactions(productId: string): Promise<NativeTransaction[]>;
  /** Finishes a StoreKit transaction, or acknowledges a Play purchase. */
  finishTransaction(transactionId: string): Promise<void>;
  readonly onTransactionsChanged: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeStoreBilling');
