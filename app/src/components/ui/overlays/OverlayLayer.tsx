import { useEffect, useId, useLayoutEffect, type ReactNode } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { dismissPrompt, useOverlays } from '../../../stores/overlays';
import { DialogView } from './DialogView';
import { MenuView } from './MenuView';
import { ToastView } from './ToastView';

/**
 * Draws dialogs, menus and toasts over its children. They are plain views and not native modals,
 * because iOS drops a modal, or the camera, that is presented while another is up or closing.
 */
export function OverlayLayer({ children }: { children: ReactNode }) {
  const id = useId();
  const onTop = useOverlays(({ layers }) => layers.at(-1) === id);
  const prompt = useOverlays(({ prompts }) => (onTop ? prompts[0] : undefined));
  const toast = useOverlays((overlays) => (onTop ? overlays.toast : null));

  useLayoutEffect(() => {
    // An earlier toast would cover the foot of a sheet that opens.
    useOverlays.setState(({ layers }) => ({ layers: [...layers, id], toast: null }));
    return () =>
      useOverlays.setState(({ layers }) => ({ layers: layers.filter((each) => each !== id) }));
  }, [id]);

  useEffect(() => {
    if (!prompt || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', dismissPrompt);
    return () => subscription.remove();
  }, [prompt]);

  return (
    <View style={styles.fill}>
      <View
        collapsable={false}
        importantForAccessibility={prompt ? 'no-hide-descendants' : 'auto'}
        style={styles.fill}
      >
        {children}
      </View>
      {toast && <ToastView toast={toast} paused={Boolean(prompt)} />}
      {prompt && (
        <View
          key={prompt.id}
          role="dialog"
          aria-modal
          accessibilityViewIsModal
          aria-label={prompt.title}
          onAccessibilityEscape={dismissPrompt}
          style={StyleSheet.absoluteFill}
        >
          {prompt.kind === 'dialog' ? <DialogView {...prompt} /> : <MenuView {...prompt} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
