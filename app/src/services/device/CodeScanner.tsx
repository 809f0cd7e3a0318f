import { type BarcodeSettings, CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import type { CodeScannerProps } from '../../types/device';

/** Stockbed's own labels, and the codes that are printed on plant tags and trays. */
const BARCODES: BarcodeSettings = {
  barcodeTypes: [
    'qr',
    'ean13',
    'ean8',
    'upc_a',
    'upc_e',
    'code128',
    'code39',
    'itf14',
    'datamatrix',
  ],
};

/** GS1 marks, which each system reports in its own way and no spreadsheet holds. */
const withoutMarks = (code: string) => code.replace(/^\]C1/, '').replaceAll('\x1d', '');

export function CodeScanner({ onCode, onDenied }: CodeScannerProps) {
  const [permission] = useCameraPermissions({ request: true });
  const granted = permission?.granted;

  const reportDenied = useEffectEvent(onDenied);
  useEffect(() => {
    if (granted === false) reportDenied();
  }, [granted]);

  if (!granted) return null;
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={BARCODES}
      // On Android `data` is reworded for display, and `raw` is what iOS gives as `data`.
      onBarcodeScanned={({ raw, data }) => onCode(withoutMarks(raw ?? data))}
    />
  );
}
