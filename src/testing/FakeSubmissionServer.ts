import type { AnalysisDetail, ErrorCode, VideoCreation } from '@/lib/api/types';

import { apiMock } from './apiMock';
import { createProfileWithUsedCount } from './queueFixtures';
import { createAnalysisDetail, createAnalysisPage, createErrorResponse } from './fixtures';
import { createAnalysisResult } from './resultFixtures';

type Route = 'POST /videos' | 'POST /analyses';
type Reply = [number, unknown?];

const UPLOAD_URL = 'http://objects.test/clips';

function createNetworkError() {
  return Object.assign(new Error('Network Error'), { isAxiosError: true });
}

/** The submission routes of the API, with the real server's rules for repeats and the quota. */
export class FakeSubmissionServer {
  readonly videos = new Map<string, VideoCreation>();
  readonly analyses = new Map<string, AnalysisDetail>();
  usedCount = 0;
  private targetCount = 0;
  private readonly faults = new Map<Route, (respond: () => Reply) => Reply>();

  constructor() {
    const getId = (request) => request.url.split('/')[2];
    apiMock.onGet('/me').reply(() => [200, this.getProfile()]);
    apiMock.onGet('/analyses').reply(() => [200, createAnalysisPage([...this.analyses.values()])]);
    apiMock.onGet(/^\/analyses\/[^/]+$/).reply((request) => {
      const analysis = this.analyses.get(getId(request));
      return analysis ? [200, analysis] : [404, createErrorResponse('not_found')];
    });
    apiMock
      .onDelete(/^\/analyses\//)
      .reply((request) =>
        this.analyses.delete(getId(request)) ? [204] : [404, createErrorResponse('not_found')],
      );
    apiMock.onDelete(/^\/videos\//).reply((request) => {
      this.videos.delete(getId(request));
      return [204];
    });
    this.addRoute('POST /videos', (body) => this.createVideo(body));
    this.addRoute('POST /analyses', (body) => this.createAnalysis(body));
  }

  rejectRequests(route: Route, status: number, errorCode: ErrorCode, overrides = {}) {
    this.faults.set(route, () => [status, createErrorResponse(errorCode, overrides)]);
  }

  /** Handles each request to route, and drops the connection before the response. */
  loseResponses(route: Route) {
    this.faults.set(route, (respond) => {
      respond();
      throw createNetworkError();
    });
  }

  clearFaults() {
    this.faults.clear();
  }

  addAnalysis(overrides: Partial<AnalysisDetail>) {
    const analysis = createAnalysisDetail(overrides);
    this.analyses.set(analysis.id, analysis);
    return analysis;
  }

  completeAnalysis(id: string) {
    const result = createAnalysisResult();
    return this.addAnalysis({
      ...this.analyses.get(id),
      status: 'complete',
      score: result.score,
      result,
    });
  }

  failAnalysis(id: string, errorCode: ErrorCode) {
    this.usedCount -= 1;
    return this.addAnalysis({ ...this.analyses.get(id), status: 'failed', errorCode });
  }

  private addRoute(route: Route, handleRequest: (body) => Reply) {
    apiMock.onPost(route.split(' ')[1]).reply(async (request) => {
      const respond = () => handleRequest(JSON.parse(request.data));
      return this.faults.get(route)?.(respond) ?? respond();
    });
  }

  private getProfile() {
    const pendingAnalyses = [...this.analyses.values()].filter(({ status }) => status === 'queued');
    return {
      ...createProfileWithUsedCount(this.usedCount),
      pendingAnalysisCount: pendingAnalyses.length,
    };
  }

  private getQuotaRefusal(): Reply | null {
    const { dailyLimit, resetsAt } = this.getProfile().quota;
    return this.usedCount < dailyLimit
      ? null
      : [429, createErrorResponse('quota_exceeded', { resetsAt })];
  }

  private createVideo(video: VideoCreation): Reply {
    const refusal = this.getQuotaRefusal();
    if (refusal) return refusal;
    this.videos.set(video.id, video);
    this.targetCount += 1;
    const fields = { signature: `signature-${this.targetCount}` };
    return [200, { id: video.id, uploadTarget: { url: UPLOAD_URL, fields } }];
  }

  private createAnalysis(body): Reply {
    if (this.analyses.has(body.id)) return [200, this.analyses.get(body.id)];
    const refusal = this.getQuotaRefusal();
    if (refusal) return refusal;
    this.usedCount += 1;
    return [200, this.addAnalysis({ ...body, status: 'queued' })];
  }
}
