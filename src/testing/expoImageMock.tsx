import { View, type ViewProps } from 'react-native';

export function Image(imageProps: ViewProps) {
  return <View testID="image" {...imageProps} />;
}

Image.clearDiskCache = jest.fn(async () => true);
Image.clearMemoryCache = jest.fn(async () => true);
Image.getCachePathAsync = jest.fn(async () => null);
Image.loadAsync = jest.fn(async () => ({ release: jest.fn() }));
