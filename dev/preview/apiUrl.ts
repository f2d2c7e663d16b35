const DEFAULT_API_URL = 'http://127.0.0.1:8000';

export function getApiUrl(): string {
  return new URLSearchParams(window.location.search).get('api') ?? DEFAULT_API_URL;
}
