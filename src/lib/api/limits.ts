// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export const INPUT_LIMITS = {
  "videoContentTypes": [
    "video/mp4",
    "video/quicktime"
  ],
  "maxVideoSizeBytes": 150000000,
  "maxVideoSidePx": 8192,
  "maxVideoFrameRate": 1000,
  "clipDurationSec": {
    "minimum": 2,
    "maximum": 20
  },
  "distanceM": {
    "discus": {
      "minimum": 2,
      "maximum": 82
    },
    "shot": {
      "minimum": 1,
      "maximum": 26
    },
    "hammer": {
      "minimum": 2,
      "maximum": 92
    },
    "javelin": {
      "minimum": 2,
      "maximum": 105
    }
  },
  "implementWeightKg": {
    "discus": {
      "minimum": 0.3,
      "maximum": 4
    },
    "shot": {
      "minimum": 1,
      "maximum": 12
    },
    "hammer": {
      "minimum": 1,
      "maximum": 16
    },
    "javelin": {
      "minimum": 0.1,
      "maximum": 1.5
    }
  },
  "maxDisplayNameLength": 60,
  "maxAthleteLabelLength": 40,
  "maxTitleLength": 80,
  "maxNoteLength": 1000,
  "signInCodeLength": 6,
  "signInCodeLifetimeMin": 10,
  "signInResendDelaySec": 30
} as const;
