import { useEffect, useEffectEvent } from 'react';

interface PresentedSheet {
  close(): void;
  /** Called once the sheet has left the screen. */
  removalListeners: (() => void)[];
}

const presentedSheets = new Set<PresentedSheet>();

interface SheetRegistrationProps {
  onClose(): void;
  /**
   * Replaces `onModalHide`, which on iOS fires before the dismissal: a share sheet or camera opened
   * from it would be presented on the leaving modal.
   */
  onRemoved?(): void;
}

/** Rendered inside a sheet's modal, whose children are mounted exactly while it is presented. */
export function SheetRegistration({ onClose, onRemoved }: SheetRegistrationProps) {
  const closeSheet = useEffectEvent(onClose);
  const reportRemoval = useEffectEvent(() => onRemoved?.());
  useEffect(() => {
    const sheet: PresentedSheet = { close: () => closeSheet(), removalListeners: [] };
    presentedSheets.add(sheet);
    return () => {
      presentedSheets.delete(sheet);
      reportRemoval();
      sheet.removalListeners.forEach((listener) => listener());
    };
  }, []);
  return null;
}

/** Resolves once every sheet has left, since iOS refuses to present a second one beside it. */
export async function closeAllSheets(): Promise<void> {
  await Promise.all(
    [...presentedSheets].map(
      (sheet) =>
        new Promise<void>((resolve) => {
          sheet.removalListeners.push(resolve);
          sheet.close();
        }),
    ),
  );
}
