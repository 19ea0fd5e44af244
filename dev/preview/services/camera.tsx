import { useImperativeHandle, useState, type ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import { JPEG_MIME } from '@/constants/file-types';
import type { CameraService, ViewfinderProps } from '@/services/device/camera';

import { readBlob } from './files';

const RECEIPT_LINES = [
  'CORNER CAFE',
  '',
  'Flat white   4.20',
  'Croissant    3.10',
  '',
  'TOTAL        7.30',
];

function drawReceipt(): string {
  const canvas = Object.assign(document.createElement('canvas'), { width: 900, height: 1500 });
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser has no 2d canvas context');
  context.fillStyle = 'tan';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.fillStyle = 'white';
  context.fillRect(140, 350, 620, 760);
  context.fillStyle = 'black';
  context.font = '48px monospace';
  RECEIPT_LINES.forEach((line, index) => context.fillText(line, 200, 520 + index * 90));
  return canvas.toDataURL(JPEG_MIME);
}

/** A camera that is always pointed at the same receipt. */
function Viewfinder({ ref, onReady }: ViewfinderProps): ReactElement {
  const [uri] = useState(drawReceipt);
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const { size } = await readBlob(uri);
      return { uri, fileName: 'receipt.jpg', mime: JPEG_MIME, sizeBytes: size };
    },
  }));
  return <Image source={{ uri }} onLayout={onReady} style={StyleSheet.absoluteFill} />;
}

export const previewCamera: CameraService = { Viewfinder };
