import { AccessibilityInfo, Keyboard } from 'react-native';
import { create } from 'zustand';
import type { ButtonVariant, IconName } from '../types/ui';

interface Choice<Value> {
  value: Value;
  label: string;
}

interface Dialog<Value> {
  title: string;
  message?: string;
  /** The first is the main one. A button that cancels follows them. */
  choices: (Choice<Value> & { variant?: ButtonVariant })[];
  cancelLabel?: string;
}

interface MenuItem<Value> extends Choice<Value> {
  icon?: IconName;
  detail?: string;
  destructive?: boolean;
}

interface Menu<Value> {
  title: string;
  items: MenuItem<Value>[];
}

interface Answerable {
  id: number;
  /** Takes the position of the choice, or nothing when the user backs out. */
  answer(index?: number): void;
}

type Question = ({ kind: 'dialog' } & Dialog<unknown>) | ({ kind: 'menu' } & Menu<unknown>);
export type DialogPrompt = Dialog<unknown> & Answerable;
export type MenuPrompt = Menu<unknown> & Answerable;

export interface Toast {
  message: string;
  tone?: 'success' | 'danger' | 'info';
  action?: { label: string; onPress(): void };
}

interface Overlays {
  /** The first is showing, and the rest wait their turn. */
  prompts: (Question & Answerable)[];
  toast: Toast | null;
  /** The app's root, then each open sheet. Only the last one draws. */
  layers: string[];
  /** That of the screen in front, which a toast must clear. */
  footerHeight: number;
}

export const useOverlays = create<Overlays>(() => ({
  prompts: [],
  toast: null,
  layers: [],
  footerHeight: 0,
}));

let lastId = 0;

function ask<Value>(question: Question, choices: Choice<Value>[]): Promise<Value | null> {
  Keyboard.dismiss();
  AccessibilityInfo.announceForAccessibility(question.title);
  const id = ++lastId;
  return new Promise((resolve) => {
    const answer = (index = -1) => {
      useOverlays.setState(({ prompts }) => ({
        prompts: prompts.filter((each) => each.id !== id),
      }));
      resolve(choices[index]?.value ?? null);
    };
    useOverlays.setState(({ prompts }) => ({ prompts: [...prompts, { ...question, id, answer }] }));
  });
}

/** Resolves to the chosen value, or to null when the user backs out. */
export const showDialog = <const Value>(dialog: Dialog<Value>) =>
  ask({ kind: 'dialog', ...dialog }, dialog.choices);

/** Resolves to the chosen value, or to null when the user backs out. */
export const showMenu = <const Value>(menu: Menu<Value>) =>
  ask({ kind: 'menu', ...menu }, menu.items);

interface Confirmation extends Omit<Dialog<true>, 'choices'> {
  confirmLabel: string;
  destructive?: boolean;
}

export async function confirm({ confirmLabel, destructive, ...dialog }: Confirmation) {
  const variant = destructive ? 'destructive' : 'primary';
  const answer = await showDialog({
    ...dialog,
    choices: [{ value: true, label: confirmLabel, variant }],
  });
  return answer === true;
}

/** Backs out of the dialog or menu that is showing, and says whether there was one. */
export function dismissPrompt(): boolean {
  const [prompt] = useOverlays.getState().prompts;
  prompt?.answer();
  return prompt !== undefined;
}

/** Replaces the toast that is showing. */
export function showToast(message: string, options?: Omit<Toast, 'message'>) {
  AccessibilityInfo.announceForAccessibility(message);
  useOverlays.setState({ toast: { message, ...options } });
}

export const hideToast = () => useOverlays.setState({ toast: null });

/** Backs out of every question, and withdraws the toast with its offer to undo. */
export function clearOverlays() {
  for (const prompt of useOverlays.getState().prompts) prompt.answer();
  hideToast();
}
