// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export type paths = Record<string, never>;
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        /**
         * AnalysisCreation
         * @description A second analysis of a video_id is a re-analysis, and keeps the first one's thrown_at.
         */
        AnalysisCreation: {
            /**
             * Title
             * @default null
             */
            title?: string | null;
            /**
             * Note
             * @default null
             */
            note?: string | null;
            /**
             * Athletelabel
             * @default null
             */
            athleteLabel?: string | null;
            /**
             * Distance
             * @default null
             */
            distance?: number | null;
            /**
             * Implementweightkg
             * @default null
             */
            implementWeightKg?: number | null;
            /**
             * Thrownat
             * @default null
             */
            thrownAt?: string | null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Videoid
             * Format: uuid
             */
            videoId: string;
            event: components["schemas"]["ThrowEvent"];
            /** Focusareas */
            focusAreas: string[];
            /** @default null */
            handedness?: components["schemas"]["Handedness"] | null;
            /** @default null */
            shotStyle?: components["schemas"]["ShotStyle"] | null;
        };
        /** AnalysisDetail */
        AnalysisDetail: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Videoid
             * Format: uuid
             */
            videoId: string;
            event: components["schemas"]["ThrowEvent"];
            status: components["schemas"]["AnalysisStatus"];
            errorCode: components["schemas"]["ErrorCode"] | null;
            /** Score */
            score: number | null;
            throwType: components["schemas"]["ThrowType"] | null;
            /** Title */
            title: string | null;
            /** Athletelabel */
            athleteLabel: string | null;
            /** Distance */
            distance: number | null;
            /** Implementweightkg */
            implementWeightKg: number | null;
            /**
             * Thrownat
             * Format: date-time
             */
            thrownAt: string;
            /** Thumbnailurl */
            thumbnailUrl: string | null;
            /** Focusareas */
            focusAreas: string[];
            handedness: components["schemas"]["Handedness"];
            shotStyle: components["schemas"]["ShotStyle"] | null;
            /** Note */
            note: string | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Completedat */
            completedAt: string | null;
            /** Remainingretrycount */
            remainingRetryCount: number;
            noThrow: components["schemas"]["NoThrowDetails"] | null;
            result: components["schemas"]["AnalysisResult"] | null;
        };
        /** AnalysisListQuery */
        AnalysisListQuery: {
            /** @default null */
            event?: components["schemas"]["ThrowEvent"] | null;
            /**
             * Label
             * @default null
             */
            label?: string | null;
            /** @default null */
            status?: components["schemas"]["AnalysisStatus"] | null;
            /**
             * Cursor
             * @default null
             */
            cursor?: string | null;
            /**
             * Limit
             * @default 30
             */
            limit?: number;
        };
        /** AnalysisPage */
        AnalysisPage: {
            /** Items */
            items: components["schemas"]["AnalysisSummary"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** AnalysisResult */
        AnalysisResult: {
            /** Score */
            score: number;
            scoreChange: components["schemas"]["ScoreChange"] | null;
            /** Cue */
            cue: string;
            /** Modelversion */
            modelVersion: string;
            cameraView: components["schemas"]["CameraView"];
            throwType: components["schemas"]["ThrowType"];
            /** Turncount */
            turnCount: number | null;
            /** Releasesec */
            releaseSec: number;
            /** Strengths */
            strengths: string[];
            /** Phases */
            phases: components["schemas"]["ResultPhase"][];
            /** Fixes */
            fixes: components["schemas"]["ResultFix"][];
            /** Measurements */
            measurements: components["schemas"]["Measurement"][];
            /** Unmeasuredchecks */
            unmeasuredChecks: components["schemas"]["UnmeasuredCheck"][];
            clip: components["schemas"]["Clip"];
        };
        /**
         * AnalysisStatus
         * @enum {string}
         */
        AnalysisStatus: "queued" | "analysing" | "complete" | "failed";
        /**
         * AnalysisStatusEvent
         * @description The payload of the Socket.IO event "analysis_status".
         */
        AnalysisStatusEvent: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            status: components["schemas"]["AnalysisStatus"];
        };
        /** AnalysisSummary */
        AnalysisSummary: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Videoid
             * Format: uuid
             */
            videoId: string;
            event: components["schemas"]["ThrowEvent"];
            status: components["schemas"]["AnalysisStatus"];
            errorCode: components["schemas"]["ErrorCode"] | null;
            /** Score */
            score: number | null;
            throwType: components["schemas"]["ThrowType"] | null;
            /** Title */
            title: string | null;
            /** Athletelabel */
            athleteLabel: string | null;
            /** Distance */
            distance: number | null;
            /** Implementweightkg */
            implementWeightKg: number | null;
            /**
             * Thrownat
             * Format: date-time
             */
            thrownAt: string;
            /** Thumbnailurl */
            thumbnailUrl: string | null;
        };
        /**
         * AnalysisUpdate
         * @description Omitted fields keep their values, and null clears one.
         */
        AnalysisUpdate: {
            /**
             * Title
             * @default null
             */
            title?: string | null;
            /**
             * Note
             * @default null
             */
            note?: string | null;
            /**
             * Athletelabel
             * @default null
             */
            athleteLabel?: string | null;
            /**
             * Distance
             * @default null
             */
            distance?: number | null;
            /**
             * Implementweightkg
             * @default null
             */
            implementWeightKg?: number | null;
            /**
             * Thrownat
             * @default null
             */
            thrownAt?: string | null;
        };
        /**
         * Athlete
         * @description An athlete's defaults for Setup, from their latest analyses.
         */
        Athlete: {
            /** Label */
            label: string | null;
            handedness: components["schemas"]["Handedness"];
            shotStyle: components["schemas"]["ShotStyle"] | null;
            /** Implementweights */
            implementWeights: components["schemas"]["ImplementWeight"][];
        };
        /** AthleteList */
        AthleteList: {
            /** Athletes */
            athletes: components["schemas"]["Athlete"][];
        };
        /** BoundingBox */
        BoundingBox: {
            /** X */
            x: number;
            /** Y */
            y: number;
            /** Width */
            width: number;
            /** Height */
            height: number;
        };
        /**
         * CameraView
         * @enum {string}
         */
        CameraView: "side" | "rear" | "oblique";
        /**
         * ChangeDirection
         * @enum {string}
         */
        ChangeDirection: "better" | "worse" | "same";
        /**
         * CheckStatus
         * @enum {string}
         */
        CheckStatus: "passed" | "borderline" | "failed";
        /** Clip */
        Clip: {
            /** Url */
            url: string;
            /** Durationsec */
            durationSec: number;
            /** Framerate */
            frameRate: number;
            /** Widthpx */
            widthPx: number;
            /** Heightpx */
            heightPx: number;
        };
        /** CodeRequest */
        CodeRequest: {
            /**
             * Email
             * Format: email
             */
            email: string;
        };
        /** CodeVerification */
        CodeVerification: {
            /**
             * Email
             * Format: email
             */
            email: string;
            /** Code */
            code: string;
        };
        /** Comparison */
        Comparison: {
            /**
             * Earlieranalysisid
             * Format: uuid
             */
            earlierAnalysisId: string;
            /**
             * Lateranalysisid
             * Format: uuid
             */
            laterAnalysisId: string;
            /** Islikeforlike */
            isLikeForLike: boolean;
            /** Changes */
            changes: components["schemas"]["MetricChange"][];
        };
        /**
         * ComparisonReason
         * @enum {string}
         */
        ComparisonReason: "previous" | "best_score" | "longest";
        /** ComparisonSuggestion */
        ComparisonSuggestion: {
            /** Reasons */
            reasons: components["schemas"]["ComparisonReason"][];
            analysis: components["schemas"]["AnalysisSummary"];
        };
        /** ComparisonSuggestionList */
        ComparisonSuggestionList: {
            /** Suggestions */
            suggestions: components["schemas"]["ComparisonSuggestion"][];
        };
        /** DistancePoint */
        DistancePoint: {
            /**
             * Analysisid
             * Format: uuid
             */
            analysisId: string;
            /**
             * Thrownat
             * Format: date-time
             */
            thrownAt: string;
            /** Distance */
            distance: number;
            /** Implementweightkg */
            implementWeightKg: number | null;
        };
        /**
         * DistanceUnit
         * @enum {string}
         */
        DistanceUnit: "m" | "ft";
        /** Drill */
        Drill: {
            /** Name */
            name: string;
            /** Prescription */
            prescription: string;
            /** Cues */
            cues: string[];
            /** Equipment */
            equipment: string;
            /** Howto */
            howTo: string;
            /** Safetynote */
            safetyNote: string;
        };
        /**
         * ErrorCode
         * @enum {string}
         */
        ErrorCode: "invalid_request" | "unauthorised" | "account_deleted" | "not_found" | "conflict" | "rate_limited" | "service_unavailable" | "internal_error" | "wrong_code" | "code_expired" | "too_many_attempts" | "quota_exceeded" | "retry_limit_reached" | "upload_missing" | "unsupported_format" | "video_corrupt" | "video_too_large" | "video_too_short" | "video_too_long" | "trim_out_of_range" | "resolution_too_high" | "frame_rate_too_high" | "no_throw_detected" | "bad_response" | "timeout";
        /** ErrorResponse */
        ErrorResponse: {
            errorCode: components["schemas"]["ErrorCode"];
            /** Message */
            message: string;
            /** Resetsat */
            resetsAt: string | null;
            /** Retryaftersec */
            retryAfterSec: number | null;
        };
        /**
         * FixImpact
         * @enum {string}
         */
        FixImpact: "high" | "medium" | "low";
        /**
         * FixKind
         * @enum {string}
         */
        FixKind: "fault" | "refinement";
        /** FixTrackingUpdate */
        FixTrackingUpdate: {
            event: components["schemas"]["ThrowEvent"];
            /** Fixkey */
            fixKey: string;
            /**
             * Athletelabel
             * @default null
             */
            athleteLabel?: string | null;
            status: components["schemas"]["TrackingStatus"];
        };
        /**
         * Handedness
         * @enum {string}
         */
        Handedness: "left" | "right";
        /** ImplementWeight */
        ImplementWeight: {
            event: components["schemas"]["ThrowEvent"];
            /** Weightkg */
            weightKg: number;
        };
        /**
         * Joint
         * @description The joints that the app draws. Left and right are the athlete's own.
         * @enum {string}
         */
        Joint: "head" | "left_shoulder" | "right_shoulder" | "left_elbow" | "right_elbow" | "left_wrist" | "right_wrist" | "left_hip" | "right_hip" | "left_knee" | "right_knee" | "left_ankle" | "right_ankle" | "left_toe" | "right_toe";
        /** JointPosition */
        JointPosition: {
            joint: components["schemas"]["Joint"];
            /** X */
            x: number;
            /** Y */
            y: number;
        };
        /**
         * KeyFrame
         * @description A whole frame of the clip as a JPEG, with the thrower's joints in it.
         */
        KeyFrame: {
            /** Timesec */
            timeSec: number;
            /** Imageurl */
            imageUrl: string;
            athleteBox: components["schemas"]["BoundingBox"];
            /** Jointpositions */
            jointPositions: components["schemas"]["JointPosition"][];
        };
        /**
         * Measurement
         * @description One check, measured.
         */
        Measurement: {
            /** Fixkey */
            fixKey: string;
            /** Label */
            label: string;
            /** Phasename */
            phaseName: string;
            /** Value */
            value: number;
            unit: components["schemas"]["MeasurementUnit"];
            /** Unitdescription */
            unitDescription: string;
            /** Targetmin */
            targetMin: number | null;
            /** Targetmax */
            targetMax: number | null;
            /** Scalemin */
            scaleMin: number;
            /** Scalemax */
            scaleMax: number;
            /** Noise */
            noise: number;
            /** Score */
            score: number;
            status: components["schemas"]["CheckStatus"];
            /** Timesec */
            timeSec: number;
            /** Joints */
            joints: components["schemas"]["Joint"][];
            /** Cue */
            cue: string;
            /** Isdisplaced */
            isDisplaced: boolean;
        };
        /**
         * MeasurementUnit
         * @enum {string}
         */
        MeasurementUnit: "degrees" | "percent";
        /** MetricChange */
        MetricChange: {
            /** Fixkey */
            fixKey: string;
            /** Label */
            label: string;
            unit: components["schemas"]["MeasurementUnit"];
            /** Earliervalue */
            earlierValue: number;
            /** Latervalue */
            laterValue: number;
            direction: components["schemas"]["ChangeDirection"];
        };
        /** MetricTrend */
        MetricTrend: {
            /** Label */
            label: string;
            unit: components["schemas"]["MeasurementUnit"];
            /** Unitdescription */
            unitDescription: string;
            /** Startvalue */
            startValue: number | null;
            /** Latestvalue */
            latestValue: number | null;
            /** Isfailing */
            isFailing: boolean;
        };
        /**
         * NoThrowDetails
         * @description Why a clip was refused. A detected_* field is set when the reason is that mismatch.
         */
        NoThrowDetails: {
            reason: components["schemas"]["NoThrowReason"];
            /** @default null */
            detectedEvent?: components["schemas"]["ThrowEvent"] | null;
            /** @default null */
            detectedHandedness?: components["schemas"]["Handedness"] | null;
            /** @default null */
            detectedShotStyle?: components["schemas"]["ShotStyle"] | null;
        };
        /**
         * NoThrowReason
         * @enum {string}
         */
        NoThrowReason: "no_person" | "too_small" | "body_cut_off" | "camera_angle" | "no_throw" | "wrong_event" | "wrong_handedness" | "wrong_shot_style";
        /**
         * Plateau
         * @description The longest against the shortest third of one group of like throws.
         */
        Plateau: {
            cameraView: components["schemas"]["CameraView"];
            throwType: components["schemas"]["ThrowType"];
            /** Implementweightkg */
            implementWeightKg: number | null;
            /** Throwcount */
            throwCount: number;
            /** Requiredthrowcount */
            requiredThrowCount: number;
            /** Findings */
            findings: components["schemas"]["PlateauFinding"][];
        };
        /** PlateauFinding */
        PlateauFinding: {
            /** Fixkey */
            fixKey: string;
            /** Label */
            label: string;
            unit: components["schemas"]["MeasurementUnit"];
            /** Unitdescription */
            unitDescription: string;
            /** Longestmean */
            longestMean: number;
            /** Shortestmean */
            shortestMean: number;
        };
        /** PoseFrame */
        PoseFrame: {
            /** Timesec */
            timeSec: number;
            /** Coordinates */
            coordinates: (number | null)[];
        };
        /**
         * PoseTrack
         * @description The thrower's skeleton, in time order, on the frames in which it was tracked.
         */
        PoseTrack: {
            /** Joints */
            joints: components["schemas"]["Joint"][];
            /** Frames */
            frames: components["schemas"]["PoseFrame"][];
        };
        /** Profile */
        Profile: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Email */
            email: string;
            /** Displayname */
            displayName: string | null;
            defaultEvent: components["schemas"]["ThrowEvent"];
            handedness: components["schemas"]["Handedness"];
            units: components["schemas"]["DistanceUnit"];
            /** Timezone */
            timeZone: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            quota: components["schemas"]["Quota"];
            /** Pendinganalysiscount */
            pendingAnalysisCount: number;
        };
        /**
         * ProfileUpdate
         * @description Omitted fields keep their values.
         */
        ProfileUpdate: {
            /**
             * Displayname
             * @default null
             */
            displayName?: string | null;
            /** @default null */
            defaultEvent?: components["schemas"]["ThrowEvent"] | null;
            /** @default null */
            handedness?: components["schemas"]["Handedness"] | null;
            /** @default null */
            units?: components["schemas"]["DistanceUnit"] | null;
            /**
             * Timezone
             * @default null
             */
            timeZone?: string | null;
        };
        /** Progress */
        Progress: {
            /** Scorepoints */
            scorePoints: components["schemas"]["TrendPoint"][];
            /** Scorenoise */
            scoreNoise: number;
            /** Distancepoints */
            distancePoints: components["schemas"]["DistancePoint"][];
            /** Personalbests */
            personalBests: components["schemas"]["DistancePoint"][];
            /** Trackedfixes */
            trackedFixes: components["schemas"]["TrackedFix"][];
            plateau: components["schemas"]["Plateau"] | null;
        };
        /** ProgressQuery */
        ProgressQuery: {
            event: components["schemas"]["ThrowEvent"];
            /**
             * Label
             * @default null
             */
            label?: string | null;
        };
        /** Quota */
        Quota: {
            /** Dailylimit */
            dailyLimit: number;
            /** Usedcount */
            usedCount: number;
            /**
             * Resetsat
             * Format: date-time
             */
            resetsAt: string;
        };
        /**
         * ReportFix
         * @description A ranked fix. Its evidence is the measurement with the same fix_key.
         */
        ReportFix: {
            /** Rank */
            rank: number;
            /** Fixkey */
            fixKey: string;
            kind: components["schemas"]["FixKind"];
            impact: components["schemas"]["FixImpact"];
            /** Title */
            title: string;
            /** Explanation */
            explanation: string;
            /** Cue */
            cue: string;
            /** Phasename */
            phaseName: string;
            /** Drills */
            drills: components["schemas"]["Drill"][];
        };
        /**
         * ReportPhase
         * @description A phase of the throw. Its times are None when it is not in the clip.
         */
        ReportPhase: {
            /** Name */
            name: string;
            /** Subscore */
            subScore: number | null;
            /** Comment */
            comment: string;
            /** Startsec */
            startSec: number | null;
            /** Endsec */
            endSec: number | null;
            /** Keyframesec */
            keyFrameSec: number | null;
        };
        /**
         * ResolutionReason
         * @enum {string}
         */
        ResolutionReason: "absent_from_top_three" | "phase_score_rose" | "manual";
        /** ResultFix */
        ResultFix: {
            /** Rank */
            rank: number;
            /** Fixkey */
            fixKey: string;
            kind: components["schemas"]["FixKind"];
            impact: components["schemas"]["FixImpact"];
            /** Title */
            title: string;
            /** Explanation */
            explanation: string;
            /** Cue */
            cue: string;
            /** Phasename */
            phaseName: string;
            /** Drills */
            drills: components["schemas"]["Drill"][];
            evidence: components["schemas"]["Measurement"];
            keyFrame: components["schemas"]["KeyFrame"];
            trackingStatus: components["schemas"]["TrackingStatus"] | null;
        };
        /** ResultPhase */
        ResultPhase: {
            /** Name */
            name: string;
            /** Subscore */
            subScore: number | null;
            /** Comment */
            comment: string;
            /** Startsec */
            startSec: number | null;
            /** Endsec */
            endSec: number | null;
            /** Keyframesec */
            keyFrameSec: number | null;
            keyFrame: components["schemas"]["KeyFrame"] | null;
        };
        /**
         * ScoreChange
         * @description The difference from the athlete's previous throw of the same view, type and model.
         */
        ScoreChange: {
            /**
             * Previousanalysisid
             * Format: uuid
             */
            previousAnalysisId: string;
            /** Difference */
            difference: number;
            /** Iswithinnoise */
            isWithinNoise: boolean;
        };
        /** Session */
        Session: {
            /** Token */
            token: string;
            profile: components["schemas"]["Profile"];
        };
        /**
         * ShotStyle
         * @enum {string}
         */
        ShotStyle: "glide" | "rotational";
        /**
         * ThrowEvent
         * @enum {string}
         */
        ThrowEvent: "discus" | "shot" | "hammer" | "javelin";
        /**
         * ThrowType
         * @enum {string}
         */
        ThrowType: "full" | "partial";
        /** TrackedFix */
        TrackedFix: {
            /** Fixkey */
            fixKey: string;
            /** Title */
            title: string;
            /** Phasename */
            phaseName: string;
            status: components["schemas"]["TrackingStatus"];
            /**
             * Startedat
             * Format: date-time
             */
            startedAt: string;
            /** Resolvedat */
            resolvedAt: string | null;
            resolutionReason: components["schemas"]["ResolutionReason"] | null;
            /** Absentcount */
            absentCount: number;
            /** Requiredabsentcount */
            requiredAbsentCount: number;
            /** Phasescoregain */
            phaseScoreGain: number | null;
            /** Requiredphasescoregain */
            requiredPhaseScoreGain: number;
            metric: components["schemas"]["MetricTrend"] | null;
            /** Hasreturned */
            hasReturned: boolean;
        };
        /**
         * TrackingStatus
         * @enum {string}
         */
        TrackingStatus: "active" | "resolved";
        /** TrendPoint */
        TrendPoint: {
            /**
             * Analysisid
             * Format: uuid
             */
            analysisId: string;
            /**
             * Thrownat
             * Format: date-time
             */
            thrownAt: string;
            /** Score */
            score: number;
            cameraView: components["schemas"]["CameraView"];
            throwType: components["schemas"]["ThrowType"];
            /** Modelversion */
            modelVersion: string;
        };
        /** UnmeasuredCheck */
        UnmeasuredCheck: {
            /** Fixkey */
            fixKey: string;
            /** Label */
            label: string;
            /** Phasename */
            phaseName: string;
            /** Reason */
            reason: string;
        };
        /**
         * UploadTarget
         * @description A multipart POST to url: fields first, then the video as "file".
         */
        UploadTarget: {
            /** Url */
            url: string;
            /** Fields */
            fields: {
                [key: string]: string;
            };
        };
        /** VideoCreation */
        VideoCreation: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Sizebytes */
            sizeBytes: number;
            /** Contenttype */
            contentType: string;
            /** Trimstartsec */
            trimStartSec: number;
            /** Trimendsec */
            trimEndSec: number;
            /**
             * Rotationdeg
             * @default 0
             * @enum {integer}
             */
            rotationDeg?: 0 | 90 | 180 | 270;
        };
        /** VideoUpload */
        VideoUpload: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            uploadTarget: components["schemas"]["UploadTarget"] | null;
        };
        /**
         * DiscusFocusArea
         * @enum {string}
         */
        DiscusFocusArea: "overall" | "entry" | "power_position" | "release" | "block" | "footwork";
        /**
         * ShotFocusArea
         * @enum {string}
         */
        ShotFocusArea: "overall" | "start" | "drive" | "power_position" | "release" | "block" | "reverse" | "footwork";
        /**
         * HammerFocusArea
         * @enum {string}
         */
        HammerFocusArea: "overall" | "winds" | "entry" | "turns" | "release" | "rhythm" | "posture" | "footwork";
        /**
         * JavelinFocusArea
         * @enum {string}
         */
        JavelinFocusArea: "overall" | "approach" | "crossovers" | "block" | "release" | "arm" | "footwork";
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
type FlattenedDeepRequired<T> = {
    [K in keyof T]-?: FlattenedDeepRequired<T[K] extends unknown[] | undefined | null ? Extract<T[K], unknown[]>[number] : T[K]>;
};
type ReadonlyArray<T> = [
    Exclude<T, undefined>
] extends [
    unknown[]
] ? Readonly<Exclude<T, undefined>> : Readonly<Exclude<T, undefined>[]>;
export const analysisStatusValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["AnalysisStatus"]> = ["queued", "analysing", "complete", "failed"];
export const cameraViewValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["CameraView"]> = ["side", "rear", "oblique"];
export const changeDirectionValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["ChangeDirection"]> = ["better", "worse", "same"];
export const checkStatusValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["CheckStatus"]> = ["passed", "borderline", "failed"];
export const comparisonReasonValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["ComparisonReason"]> = ["previous", "best_score", "longest"];
export const distanceUnitValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["DistanceUnit"]> = ["m", "ft"];
export const errorCodeValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["ErrorCode"]> = ["invalid_request", "unauthorised", "account_deleted", "not_found", "conflict", "rate_limited", "service_unavailable", "internal_error", "wrong_code", "code_expired", "too_many_attempts", "quota_exceeded", "retry_limit_reached", "upload_missing", "unsupported_format", "video_corrupt", "video_too_large", "video_too_short", "video_too_long", "trim_out_of_range", "resolution_too_high", "frame_rate_too_high", "no_throw_detected", "bad_response", "timeout"];
export const fixImpactValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["FixImpact"]> = ["high", "medium", "low"];
export const fixKindValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["FixKind"]> = ["fault", "refinement"];
export const handednessValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["Handedness"]> = ["left", "right"];
export const jointValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["Joint"]> = ["head", "left_shoulder", "right_shoulder", "left_elbow", "right_elbow", "left_wrist", "right_wrist", "left_hip", "right_hip", "left_knee", "right_knee", "left_ankle", "right_ankle", "left_toe", "right_toe"];
export const measurementUnitValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["MeasurementUnit"]> = ["degrees", "percent"];
export const noThrowReasonValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["NoThrowReason"]> = ["no_person", "too_small", "body_cut_off", "camera_angle", "no_throw", "wrong_event", "wrong_handedness", "wrong_shot_style"];
export const resolutionReasonValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["ResolutionReason"]> = ["absent_from_top_three", "phase_score_rose", "manual"];
export const shotStyleValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["ShotStyle"]> = ["glide", "rotational"];
export const throwEventValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["ThrowEvent"]> = ["discus", "shot", "hammer", "javelin"];
export const throwTypeValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["ThrowType"]> = ["full", "partial"];
export const trackingStatusValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["TrackingStatus"]> = ["active", "resolved"];
export const videoCreationRotationDegValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["VideoCreation"]["rotationDeg"]> = [0, 90, 180, 270];
export const discusFocusAreaValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["DiscusFocusArea"]> = ["overall", "entry", "power_position", "release", "block", "footwork"];
export const shotFocusAreaValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["ShotFocusArea"]> = ["overall", "start", "drive", "power_position", "release", "block", "reverse", "footwork"];
export const hammerFocusAreaValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["HammerFocusArea"]> = ["overall", "winds", "entry", "turns", "release", "rhythm", "posture", "footwork"];
export const javelinFocusAreaValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["JavelinFocusArea"]> = ["overall", "approach", "crossovers", "block", "release", "arm", "footwork"];
export type operations = Record<string, never>;
