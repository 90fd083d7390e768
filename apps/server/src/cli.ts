import { program } from "commander";
import { version } from "../package.json";
import { printResetLink, restoreBackup, saveBackup, serve, serveDemo } from "./commands";
import { DamagedError, UnavailableError } from "./db/driver";

program
  .name("nhip")
  .description("The Nhịp server")
  .version(version)
  .showHelpAfterError("Run nhip --help for the commands.");

program
  .command("serve", { isDefault: true })
  .description("run the server and the web app")
  .action(serve);
program.command("demo").description("run in memory, with an invented group").action(serveDemo);
program
  .command("backup <file>")
  .description("save the database to a file, also while the server runs")
  .action(saveBackup);
program
  .command("restore <file>")
  .description("replace the database with a backup, keeping later removals and passwords")
  .option("--old-accounts", "also put members, roles and passwords back as they were")
  .action(restoreBackup);
program
  .command("reset-password <login>")
  .description("print a link that sets a new password for an email or phone number")
  .action(printResetLink);

function explain(error: NodeJS.ErrnoException): string {
  if (error instanceof UnavailableError && !(error instanceof DamagedError))
    return `${error.message}: ${(error.cause as Error).message}. Check DATABASE_URL or NHIP_DATA_DIR.`;
  if (error.code === "ENOSPC")
    return "The disk is full. Free some space, and try again. Nothing was changed.";
  return error.code === "EADDRINUSE" ? `${error.message} Set PORT to another.` : error.message;
}

await program.parseAsync().catch((error: Error) => {
  console.error(explain(error));
  process.exit(1);
});
