import { usePathname } from 'expo-router';
import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { MediaOverlayContext, type MediaOverlays } from '@/hooks/attachments/use-media-overlays';
import type { LocalFile } from '@/services/device/file-picker';

import { CameraOverlay } from './CameraOverlay';
import { Lightbox } from './Lightbox';

type OverlayRequest =
  | { type: 'image'; attachmentId: string; caption?: string }
  | { type: 'camera'; resolve: (photo: LocalFile | null) => void };

/** Reports a change of route, such as a tapped notification causes beneath an open overlay. */
function NavigationListener({ onNavigate }: { onNavigate: () => void }): null {
  const pathname = usePathname();
  const [initialPathname] = useState(pathname);
  useEffect(() => {
    if (pathname !== initialPathname) onNavigate();
  }, [pathname, initialPathname, onNavigate]);
  return null;
}

/** Hosts the one image viewer and the one camera that all screens share. */
export function MediaOverlayProvider({ children }: PropsWithChildren): ReactElement {
  const [request, setRequest] = useState<OverlayRequest | null>(null);

  const overlays = useMemo<MediaOverlays>(() => {
    function openOverlay(newRequest: OverlayRequest): void {
      Keyboard.dismiss();
      setRequest(newRequest);
    }
    return {
      showImage: (attachmentId, caption) => openOverlay({ type: 'image', attachmentId, caption }),
      takePhoto: () => new Promise((resolve) => openOverlay({ type: 'camera', resolve })),
    };
  }, []);

  const closeOverlay = useCallback(
    (photo: LocalFile | null = null) => {
      if (request?.type === 'camera') request.resolve(photo);
      setRequest(null);
    },
    [request],
  );

  return (
    <MediaOverlayContext value={overlays}>
      <View style={styles.content} aria-hidden={request !== null}>
        {children}
      </View>
      {request && <NavigationListener onNavigate={closeOverlay} />}
      {request?.type === 'image' && (
        <Lightbox
          attachmentId={request.attachmentId}
          caption={request.caption}
          onClose={() => closeOverlay()}
        />
      )}
      {request?.type === 'camera' && <CameraOverlay onClose={closeOverlay} />}
    </MediaOverlayContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
