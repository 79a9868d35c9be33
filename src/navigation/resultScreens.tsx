export type ResultStackParamList = {
  Result: { analysisId: string };
  EditAnalysis: { analysisId: string };
  ComparePicker: { analysisId: string };
  Compare: { analysisId: string; otherAnalysisId: string };
};

export const resultScreens = <></>;
