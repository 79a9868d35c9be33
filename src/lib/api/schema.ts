// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export interface paths {
    "/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Profile */
        get: operations["get_users_get_profile"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Patch Profile */
        patch: operations["patch_users_patch_profile"];
        trace?: never;
    };
    "/videos": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Video */
        post: operations["post_videos_create_video"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Health */
        get: operations["get_health_get_health"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/analyses": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Analyses */
        get: operations["get_analyses_list_analyses"];
        put?: never;
        /** Create Analysis */
        post: operations["post_analyses_create_analysis"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/progress": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Progress */
        get: operations["get_progress_get_progress"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Request Code */
        post: operations["post_auth_request_code"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/delete": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Delete Account */
        post: operations["post_users_delete_account"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/export": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Export Analyses */
        get: operations["get_export_export_analyses"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Verify Code */
        post: operations["post_auth_verify_code"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/fix-tracking": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Put Fix Tracking */
        put: operations["put_progress_put_fix_tracking"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/sign-out": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** End Session */
        post: operations["post_auth_end_session"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/athlete-labels": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Athletes */
        get: operations["get_analyses_list_athletes"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/videos/{video_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete Video */
        delete: operations["delete_videos_delete_video"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/analyses/{analysis_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Analysis */
        get: operations["get_analyses_get_analysis"];
        put?: never;
        post?: never;
        /** Delete Analysis */
        delete: operations["delete_analyses_delete_analysis"];
        options?: never;
        head?: never;
        /** Update Analysis */
        patch: operations["patch_analyses_update_analysis"];
        trace?: never;
    };
    "/analyses/{analysis_id}/retry": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Retry Analysis */
        post: operations["post_analyses_retry_analysis"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/analyses/{analysis_id}/poses": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Poses */
        get: operations["get_analyses_get_poses"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/analyses/{analysis_id}/comparison-suggestions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Comparison Suggestions */
        get: operations["get_progress_get_comparison_suggestions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/analyses/{analysis_id}/comparisons/{other_analysis_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Comparison */
        get: operations["get_progress_get_comparison"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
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
            id?: string;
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
            /** Focusareas */
            focusAreas: string[];
            status: components["schemas"]["AnalysisStatus"];
            errorCode: components["schemas"]["ErrorCode"] | null;
            noThrow: components["schemas"]["NoThrowDetails"] | null;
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
            /** Resolvedfixtitles */
            resolvedFixTitles?: string[];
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
            /** Focusareas */
            focusAreas: string[];
            status: components["schemas"]["AnalysisStatus"];
            errorCode: components["schemas"]["ErrorCode"] | null;
            noThrow: components["schemas"]["NoThrowDetails"] | null;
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
         * @description Omitted fields keep their values, and null clears any but thrownAt.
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
        /**
         * DependencyStatus
         * @enum {string}
         */
        DependencyStatus: "ok" | "unavailable";
        /**
         * DiscusFocusArea
         * @enum {string}
         */
        DiscusFocusArea: "overall" | "entry" | "power_position" | "release" | "block" | "footwork";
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
         * HammerFocusArea
         * @enum {string}
         */
        HammerFocusArea: "overall" | "winds" | "entry" | "turns" | "release" | "rhythm" | "posture" | "footwork";
        /**
         * Handedness
         * @enum {string}
         */
        Handedness: "left" | "right";
        /** Health */
        Health: {
            database: components["schemas"]["DependencyStatus"];
            redis: components["schemas"]["DependencyStatus"];
            objectStore: components["schemas"]["DependencyStatus"];
            mail: components["schemas"]["DependencyStatus"];
        };
        /** ImplementWeight */
        ImplementWeight: {
            event: components["schemas"]["ThrowEvent"];
            /** Weightkg */
            weightKg: number;
        };
        /**
         * JavelinFocusArea
         * @enum {string}
         */
        JavelinFocusArea: "overall" | "approach" | "crossovers" | "block" | "release" | "arm" | "footwork";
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
        NoThrowReason: "no_person" | "too_small" | "body_cut_off" | "camera_angle" | "poor_visibility" | "no_throw" | "wrong_event" | "wrong_handedness" | "wrong_shot_style";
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
         * @description Omitted and null fields keep their values.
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
            /** Hasskippedthrows */
            hasSkippedThrows: boolean;
        };
        /** Session */
        Session: {
            /** Token */
            token: string;
            profile: components["schemas"]["Profile"];
        };
        /**
         * ShotFocusArea
         * @enum {string}
         */
        ShotFocusArea: "overall" | "start" | "drive" | "power_position" | "release" | "block" | "reverse" | "footwork";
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
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    get_users_get_profile: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Profile"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    patch_users_patch_profile: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ProfileUpdate"];
            };
        };
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Profile"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    post_videos_create_video: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["VideoCreation"];
            };
        };
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VideoUpload"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_health_get_health: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Health"];
                };
            };
            /** @description A dependency is unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Health"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_analyses_list_analyses: {
        parameters: {
            query?: {
                event?: components["schemas"]["ThrowEvent"] | null;
                label?: string | null;
                status?: components["schemas"]["AnalysisStatus"] | null;
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AnalysisPage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    post_analyses_create_analysis: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AnalysisCreation"];
            };
        };
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AnalysisDetail"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_progress_get_progress: {
        parameters: {
            query: {
                event: components["schemas"]["ThrowEvent"];
                label?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Progress"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    post_auth_request_code: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CodeRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    post_users_delete_account: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_export_export_analyses: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Every analysis with its measurements */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/csv": string;
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    post_auth_verify_code: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CodeVerification"];
            };
        };
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    put_progress_put_fix_tracking: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["FixTrackingUpdate"];
            };
        };
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TrackedFix"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    post_auth_end_session: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_analyses_list_athletes: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AthleteList"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_videos_delete_video: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                video_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_analyses_get_analysis: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                analysis_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AnalysisDetail"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_analyses_delete_analysis: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                analysis_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    patch_analyses_update_analysis: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                analysis_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AnalysisUpdate"];
            };
        };
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AnalysisDetail"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    post_analyses_retry_analysis: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                analysis_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AnalysisDetail"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_analyses_get_poses: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                analysis_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PoseTrack"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_progress_get_comparison_suggestions: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                analysis_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ComparisonSuggestionList"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_progress_get_comparison: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                analysis_id: string;
                other_analysis_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Comparison"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
}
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
export const dependencyStatusValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["DependencyStatus"]> = ["ok", "unavailable"];
export const discusFocusAreaValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["DiscusFocusArea"]> = ["overall", "entry", "power_position", "release", "block", "footwork"];
export const distanceUnitValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["DistanceUnit"]> = ["m", "ft"];
export const errorCodeValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["ErrorCode"]> = ["invalid_request", "unauthorised", "account_deleted", "not_found", "conflict", "rate_limited", "service_unavailable", "internal_error", "wrong_code", "code_expired", "too_many_attempts", "quota_exceeded", "retry_limit_reached", "upload_missing", "unsupported_format", "video_corrupt", "video_too_large", "video_too_short", "video_too_long", "trim_out_of_range", "resolution_too_high", "frame_rate_too_high", "no_throw_detected", "bad_response", "timeout"];
export const fixImpactValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["FixImpact"]> = ["high", "medium", "low"];
export const fixKindValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["FixKind"]> = ["fault", "refinement"];
export const hammerFocusAreaValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["HammerFocusArea"]> = ["overall", "winds", "entry", "turns", "release", "rhythm", "posture", "footwork"];
export const handednessValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["Handedness"]> = ["left", "right"];
export const javelinFocusAreaValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["JavelinFocusArea"]> = ["overall", "approach", "crossovers", "block", "release", "arm", "footwork"];
export const jointValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["Joint"]> = ["head", "left_shoulder", "right_shoulder", "left_elbow", "right_elbow", "left_wrist", "right_wrist", "left_hip", "right_hip", "left_knee", "right_knee", "left_ankle", "right_ankle", "left_toe", "right_toe"];
export const measurementUnitValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["MeasurementUnit"]> = ["degrees", "percent"];
export const noThrowReasonValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["NoThrowReason"]> = ["no_person", "too_small", "body_cut_off", "camera_angle", "poor_visibility", "no_throw", "wrong_event", "wrong_handedness", "wrong_shot_style"];
export const resolutionReasonValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["ResolutionReason"]> = ["absent_from_top_three", "phase_score_rose", "manual"];
export const shotFocusAreaValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["ShotFocusArea"]> = ["overall", "start", "drive", "power_position", "release", "block", "reverse", "footwork"];
export const shotStyleValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["ShotStyle"]> = ["glide", "rotational"];
export const throwEventValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["ThrowEvent"]> = ["discus", "shot", "hammer", "javelin"];
export const throwTypeValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["ThrowType"]> = ["full", "partial"];
export const trackingStatusValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["TrackingStatus"]> = ["active", "resolved"];
export const videoCreationRotationDegValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["VideoCreation"]["rotationDeg"]> = [0, 90, 180, 270];
