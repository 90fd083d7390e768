import type { ReactNode } from "react";
import { common } from "../../strings/common";
import { IconButton } from "../kit/IconButton";
import { Page } from "../kit/Page";
import { LargeTitle } from "../shell/LargeTitle";
import { Screen, type ScreenProps } from "../shell/Screen";
import { DeleteButton } from "./DeleteButton";

interface Props extends Pick<ScreenProps, "subtitle" | "guide" | "actions" | "children"> {
  title: string;
  /** Leave these two out where the user lacks the right. */
  onEdit?: () => void;
  onDelete?: () => Promise<unknown>;
  deleteMessage?: string;
}

export function DetailScreen({
  title,
  subtitle,
  guide,
  actions,
  onEdit,
  onDelete,
  deleteMessage,
  children,
}: Props): ReactNode {
  return (
    <Screen
      guide={guide}
      actions={
        <>
          {actions}
          {onEdit && <IconButton icon="create-outline" label={common("edit")} onPress={onEdit} />}
        </>
      }
    >
      <Page>
        <LargeTitle title={title} subtitle={subtitle} />
        {children}
        {onDelete && <DeleteButton name={title} message={deleteMessage} onDelete={onDelete} />}
      </Page>
    </Screen>
  );
}
