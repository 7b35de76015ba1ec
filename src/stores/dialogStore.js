// Questions put to the user, shown one at a time by DialogHost.
import i18next from 'i18next';
import { create } from 'zustand';

export const useDialogs = create(() => ({ waiting: [] }));

let lastId = 0;

function ask(dialog) {
  return new Promise((resolve) => {
    const id = ++lastId;
    const answer = (value) => {
      useDialogs.setState(({ waiting }) => ({
        waiting: waiting.filter((other) => other.id !== id),
      }));
      resolve(value);
    };
    useDialogs.setState(({ waiting }) => ({ waiting: [...waiting, { ...dialog, id, answer }] }));
  });
}

/** The value of the choice (`{ value, label, variant }`) that was pressed, or null if cancelled. */
export const choose = ({ title, message, choices, cancelLabel }) =>
  ask({ title, message, choices, cancelLabel });

export async function confirm({ confirmLabel, destructive = false, ...dialog }) {
  const choice = { value: true, label: confirmLabel, variant: destructive ? 'danger' : 'filled' };
  return (await choose({ ...dialog, choices: [choice] })) === true;
}

export const confirmDiscard = () =>
  confirm({
    title: i18next.t('common.discardTitle'),
    message: i18next.t('common.discardMessage'),
    confirmLabel: i18next.t('common.discard'),
    cancelLabel: i18next.t('common.keepEditing'),
    destructive: true,
  });

/** What `read` makes of the typed text, or null if cancelled. Other options go to the Field. */
export const askText = ({ title, message, confirmLabel, ...field }) =>
  ask({ title, message, confirmLabel, field });
