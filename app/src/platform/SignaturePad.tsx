import { useImperativeHandle, useRef, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import SignatureCanvas, { type SignatureViewRef } from 'react-native-signature-canvas';

import { isSignature } from './ink';
import { fromJpegUri } from './jpegUri';

export interface Pad {
  clear(): void;
  /** The signature as a JPEG on white, cut to its ink. Null while the pad is blank or holds only dots. */
  read(): Promise<Uint8Array | null>;
}

export interface SignaturePadProps {
  ref: Ref<Pad>;
  label: string;
  inkColour: string;
  onStroke(): void;
}

const BARE_CANVAS = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas { border: 0; box-shadow: none }
  .m-signature-pad--footer, img { display: none }`;
// The system can end a web view's process, and then no answer comes.
const ANSWER_TIMEOUT_MS = 10_000;

export function SignaturePad({ ref, label, inkColour, onStroke }: SignaturePadProps) {
  const canvas = useRef<SignatureViewRef>(null);
  const waiting = useRef<{ strokes?: (json: string) => void; image?: (uri: string) => void }>({});

  const ask = (about: 'strokes' | 'image', question: () => void) =>
    new Promise<string>((resolve, reject) => {
      const timer = setTimeout(
        () => reject(new Error('The pad did not answer.')),
        ANSWER_TIMEOUT_MS,
      );
      waiting.current[about] = (answer) => {
        clearTimeout(timer);
        resolve(answer);
      };
      question();
    });

  useImperativeHandle(ref, () => ({
    clear: () => canvas.current?.clearSignature(),
    async read() {
      const strokes = JSON.parse(await ask('strokes', () => canvas.current?.getData()));
      if (!isSignature(strokes)) return null;
      // The library wipes its background when a blank pad is resized, as it is on opening, and the
      // JPEG would be black. Drawing the strokes again paints it back.
      canvas.current?.fromData(strokes, false);
      return fromJpegUri(await ask('image', () => canvas.current?.readSignature()));
    },
  }));

  return (
    <View style={styles.fill} accessibilityLabel={label}>
      <SignatureCanvas
        ref={canvas}
        imageType="image/jpeg"
        backgroundColor="white"
        penColor={inkColour}
        minWidth={1}
        trimWhitespace
        webStyle={BARE_CANVAS}
        onBegin={onStroke}
        onGetData={(json) => waiting.current.strokes?.(json)}
        onOK={(uri) => waiting.current.image?.(uri)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
