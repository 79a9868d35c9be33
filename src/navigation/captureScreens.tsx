export type CaptureStackParamList = {
  Processing: { analysisId: string };
};

export const captureScreens = <></>;
