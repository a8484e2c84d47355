import { useIsFocused } from 'expo-router';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import { Keyboard, Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ThemeScope } from '@/components/ui/theme';
import { ToastHost } from '@/components/ui/toast';

import { useModalQueue } from './sheet-provider';

interface Layer {
  title: string;
  onRequestClose: () => void;
  children: ReactNode;
}

type SetLayer = (id: string, layer: Layer | null) => void;

const SetLayerContext = createContext<SetLayer | null>(null);

function ModalWindow(baseLayer: Layer): ReactElement | null {
  const id = useId();
  const requestPresentation = useModalQueue((state) => state.requestPresentation);
  const isPresented = useModalQueue((state) => state.presentedId === id);
  const [nestedLayers, setNestedLayers] = useState<ReadonlyMap<string, Layer>>(new Map());

  // A notification or a link can open another screen. The sheet then waits for its own to return.
  const isFocused = useIsFocused();
  useLayoutEffect(
    () => (isFocused ? requestPresentation(id) : undefined),
    [id, isFocused, requestPresentation],
  );

  const setLayer = useCallback<SetLayer>((layerId, layer) => {
    setNestedLayers((previousLayers) => {
      const nextLayers = new Map(previousLayers);
      if (layer) nextLayers.set(layerId, layer);
      else nextLayers.delete(layerId);
      return nextLayers;
    });
  }, []);

  if (!isPresented) return null;

  const layers = new Map([[id, baseLayer], ...nestedLayers]);
  const topLayer = [...nestedLayers.values()].at(-1) ?? baseLayer;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={topLayer.title}
      onRequestClose={topLayer.onRequestClose}
    >
      <GestureHandlerRootView>
        <ThemeScope>
          <SetLayerContext value={setLayer}>
            {[...layers].map(([layerId, layer]) => (
              <View key={layerId} aria-hidden={layer !== topLayer} style={StyleSheet.absoluteFill}>
                {layer.children}
              </View>
            ))}
          </SetLayerContext>
          <ToastHost edge="top" />
        </ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}

interface NestedLayerProps {
  layer: Layer;
  setLayer: SetLayer;
}

function NestedLayer({ layer, setLayer }: NestedLayerProps): null {
  const id = useId();
  // A layout effect updates the layer within the same event, so an input in it keeps its caret.
  useLayoutEffect(() => setLayer(id, layer), [id, layer, setLayer]);
  useLayoutEffect(() => () => setLayer(id, null), [id, setLayer]);
  return null;
}

/** Opens a native modal, or inside another sheet, adds a layer to that sheet's modal. */
export function SheetWindow(layer: Layer): ReactElement {
  const setLayer = useContext(SetLayerContext);
  // Typing would go to the covered input. The sheet's own inputs mount, and take focus, after this.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return setLayer ? <NestedLayer layer={layer} setLayer={setLayer} /> : <ModalWindow {...layer} />;
}
