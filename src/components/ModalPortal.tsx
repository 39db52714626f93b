import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
  useContext,
  useEffect,
  useState,
} from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';

const SetModalCountContext = createContext<Dispatch<SetStateAction<number>>>(() => undefined);

/**
 * Hides its children from screen readers while a `ModalPortal` is mounted. `aria-modal` does that
 * only in a browser: React Native's View ignores it.
 */
export const ModalBackground = ({ children }: PropsWithChildren): ReactElement => {
  const [modalCount, setModalCount] = useState(0);
  const isCovered = modalCount > 0;
  return (
    <SetModalCountContext.Provider value={setModalCount}>
      <View
        // Flattening would reattach the children at each change, and destroy Android's GL context.
        collapsable={false}
        accessibilityElementsHidden={isCovered}
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
        className="flex-1"
      >
        {children}
      </View>
    </SetModalCountContext.Provider>
  );
};

/** Draws a sheet or a dialog over the whole app. */
export const ModalPortal = ({ children }: PropsWithChildren): ReactElement => {
  const setModalCount = useContext(SetModalCountContext);
  useEffect(() => {
    setModalCount((count) => count + 1);
    return () => setModalCount((count) => count - 1);
  }, [setModalCount]);
  return <Portal>{children}</Portal>;
};
