import { randomUUID } from 'node:crypto';
import { createReadStream, statSync } from 'node:fs';
import { execFileSync } from 'node:child_process';

import { type APIRequestContext, expect } from '@playwright/test';

import { API_URL } from '../../scripts/testStack';
import type { components } from '../../src/lib/api/schema';
import { generatePlainClip } from './clips';
import { createEmailAddress, readSignInCode } from './mail';

type Schemas = components['schemas'];
type ThrowDetails = Partial<Schemas['AnalysisCreation']>;

/** One answer of the fake engine; server/dev/fake_engine.py lists each kind's fields. */
export interface EngineResponse {
  kind: 'result' | 'no_throw' | 'malformed' | 'no_answer' | 'failure';
  [field: string]: unknown;
}

function readDurationSec(clipPath: string): number {
  const probeArguments = [
    '-loglevel',
    'error',
    '-show_entries',
    'format=duration',
    '-of',
    'csv=p=0',
  ];
  return Number(execFileSync('ffprobe', [...probeArguments, clipPath]));
}

/** An onboarded account, driven through the API to arrange what a test needs. */
export class Account {
  private constructor(
    private readonly request: APIRequestContext,
    readonly email: string,
    readonly token: string,
  ) {}

  static async create(request: APIRequestContext): Promise<Account> {
    const email = createEmailAddress();
    await request.post(`${API_URL}/auth/code`, { data: { email }, failOnStatusCode: true });
    const data = { email, code: await readSignInCode(email) };
    const session = await (await request.post(`${API_URL}/auth/verify`, { data })).json();
    const account = new Account(request, email, session.token);
    await account.callApi('PATCH', '/me', { displayName: 'Alex Morgan' });
    return account;
  }

  async callApi(method: string, route: string, data?: object) {
    const response = await this.request.fetch(API_URL + route, {
      method,
      data,
      headers: { Authorization: `Bearer ${this.token}` },
      failOnStatusCode: true,
    });
    return response.status() === 204 ? undefined : response.json();
  }

  /** The next analyses get these answers in order; later ones run the real engine. */
  async setEngineResponses(...responses: EngineResponse[]): Promise<void> {
    await this.callApi('PUT', '/dev/engine-responses', { responses });
  }

  async getUsedQuotaCount(): Promise<number> {
    return (await this.callApi('GET', '/me')).quota.usedCount;
  }

  /** Uploads the whole clip and returns the id of its pending analysis. */
  async submitClip(clipPath: string, details: ThrowDetails = {}): Promise<string> {
    const video = await this.callApi('POST', '/videos', {
      id: randomUUID(),
      sizeBytes: statSync(clipPath).size,
      contentType: 'video/mp4',
      trimStartSec: 0,
      trimEndSec: readDurationSec(clipPath),
    });
    await this.request.post(video.uploadTarget.url, {
      multipart: { ...video.uploadTarget.fields, file: createReadStream(clipPath) },
      failOnStatusCode: true,
    });
    const defaults = {
      id: randomUUID(),
      videoId: video.id,
      event: 'discus',
      focusAreas: ['overall'],
    };
    return (await this.callApi('POST', '/analyses', { ...defaults, ...details })).id;
  }

  async waitForAnalysis(analysisId: string): Promise<Schemas['AnalysisDetail']> {
    const fetchAnalysis = () => this.callApi('GET', `/analyses/${analysisId}`);
    await expect
      .poll(async () => (await fetchAnalysis()).status, { timeout: 150_000, intervals: [300] })
      .toMatch(/complete|failed/);
    return fetchAnalysis();
  }

  async analyseClip(clipPath: string, details: ThrowDetails = {}) {
    return this.waitForAnalysis(await this.submitClip(clipPath, details));
  }

  async addScriptedThrow(
    response: Partial<EngineResponse> = {},
    details: ThrowDetails = {},
    clipPath = generatePlainClip(),
  ) {
    await this.setEngineResponses({ kind: 'result', ...response });
    return this.analyseClip(clipPath, details);
  }
}
