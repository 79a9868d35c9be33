# One image for the API, the workers and the scheduler: docker build --tag sectorline server

FROM node:20-bookworm-slim AS models
# The version that package.json pins.
RUN npm install --prefix /models @mediapipe/pose@0.5.1675469404

FROM python:3.11-slim-bookworm AS dependencies
RUN pip install --no-cache-dir "poetry>=2.2,<3"
WORKDIR /app
COPY pyproject.toml poetry.lock poetry.toml ./
RUN poetry install --only main --no-root --no-interaction --compile

FROM python:3.11-slim-bookworm
RUN apt-get update \
    && apt-get install --yes --no-install-recommends ffmpeg \
    && rm -rf /var/lib/apt/lists/* \
    && useradd --create-home sectorline
WORKDIR /app
COPY --from=models /models/node_modules/@mediapipe/pose models
COPY --from=dependencies /app/.venv .venv
COPY gunicorn.conf.py ./
COPY migrations migrations
COPY sectorline sectorline
ENV PATH=/app/.venv/bin:$PATH PYTHONPATH=/app POSE_MODEL_DIRECTORY=/app/models PORT=8000
USER sectorline
EXPOSE 8000
CMD ["gunicorn"]
