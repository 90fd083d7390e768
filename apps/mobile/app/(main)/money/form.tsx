export { TransactionForm as default } from "@nhip/app/screens/money/TransactionForm";
