import type { Confirmation, Dialogs } from '@/shared/device/adapters/dialogs';

export class FakeDialogs implements Dialogs {
  shouldConfirm = true;
  shownConfirmations: Confirmation[] = [];

  async confirmAction(confirmation: Confirmation): Promise<boolean> {
    this.shownConfirmations.push(confirmation);
    return this.shouldConfirm;
  }
}
