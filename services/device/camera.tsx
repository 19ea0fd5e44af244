import { CameraView } from 'expo-camera';
import {
  useImperativeHandle,
  useRef,
  type ComponentType,
  type ReactElement,
  type Ref,
} from 'react';
import { StyleSheet } from 'react-native';

import { JPEG_MIME } from '@/constants/file-types';

import { describeLocalFile, type LocalFile } from './file-picker';

export interface ViewfinderHandle {
  takePhoto(): Promise<LocalFile>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  facing: 'back' | 'front';
  isFlashOn: boolean;
  onReady: () => void;
  onError: () => void;
}

export interface CameraService {
  /** Fills its parent. `takePhoto` may be called once `onReady` has been. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

function Viewfinder({ ref, facing, isFlashOn, onReady, onError }: ViewfinderProps): ReactElement {
  const camera = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!camera.current) throw new Error('takePhoto was called while CameraView is unmounted');
      const { uri } = await camera.current.takePictureAsync();
      return describeLocalFile(uri, JPEG_MIME);
    },
  }));

  return (
    <CameraView
      ref={camera}
      facing={facing}
      flash={isFlashOn ? 'on' : 'off'}
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const deviceCamera: CameraService = { Viewfinder };
