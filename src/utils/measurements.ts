import type { AnalysisResult, Measurement, MeasurementUnit } from '@/lib/api/types';
import { clamp } from '@/utils/geometry';

const UNIT_SYMBOLS: Record<MeasurementUnit, string> = { degrees: '°', percent: '%' };
const UNIT_NAMES: Record<MeasurementUnit, string> = { degrees: 'Degrees', percent: 'Per cent' };

export function findMeasurement(
  result: AnalysisResult,
  fixKey: string | null,
): Measurement | undefined {
  return result.measurements.find((measurement) => measurement.fixKey === fixKey);
}

function formatInteger(value: number): string {
  return String(Math.round(value)).replace('-', '−');
}

/** One camera cannot measure a fraction of a degree or of a per cent, so none is shown. */
export function formatMeasurement(value: number, unit: MeasurementUnit): string {
  return `${formatInteger(value)}${UNIT_SYMBOLS[unit]}`;
}

export function formatTarget({ targetMin, targetMax, scaleMax, unit }: Measurement): string {
  const maximum = formatMeasurement(targetMax ?? scaleMax, unit);
  if (targetMin === null) return `${maximum} or less`;
  const minimum = formatMeasurement(targetMin, unit);
  if (targetMax === null) return `${minimum} or more`;
  return targetMin < 0 ? `${minimum} to ${maximum}` : `${formatInteger(targetMin)}–${maximum}`;
}

/** Return a caption for a value: "Per cent of leg length", "180° is straight". */
export function describeUnit(unit: MeasurementUnit, unitDescription: string): string {
  const isContinuation = /^[a-z]/.test(unitDescription);
  return isContinuation ? `${UNIT_NAMES[unit]} ${unitDescription}` : unitDescription;
}

export interface GaugeFractions {
  value: number;
  targetStart: number;
  targetEnd: number;
}

export function getGaugeFractions(measurement: Measurement): GaugeFractions {
  const { value, targetMin, targetMax, scaleMin, scaleMax } = measurement;
  const getFraction = (position: number) =>
    clamp((position - scaleMin) / (scaleMax - scaleMin), 0, 1);
  return {
    value: getFraction(value),
    targetStart: getFraction(targetMin ?? scaleMin),
    targetEnd: getFraction(targetMax ?? scaleMax),
  };
}
