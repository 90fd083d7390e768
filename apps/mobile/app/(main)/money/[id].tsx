export { TransactionDetail as default } from "@nhip/app/screens/money/TransactionDetail";
