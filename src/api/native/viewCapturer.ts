import type { Component } from 'react';
import { Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { ViewCapturer } from '../services';

/**
 * Both platforms resample the view's own pixels to `size`, and neither draws it again at a higher
 * resolution. For a sharp image, lay the view out at `size` divided by `PixelRatio.get()`, opaque
 * and with `collapsable={false}`, and apply any scale transform to an ancestor.
 */
export function createViewCapturer(): ViewCapturer {
  return {
    async capturePng(view, size) {
      const location = await captureRef(view as Component, {
        format: 'png',
        result: 'tmpfile',
        width: size.width,
        height: size.height,
        sizeUnit: 'px',
      });
      // view-shot returns a path on iOS and a URI on Android.
      return Platform.OS === 'ios' ? `file://${location}` : location;
    },
  };
}
