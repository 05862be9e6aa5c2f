FROM python:3.11-slim

WORKDIR /app
COPY requirements.txt ./
RUN pip install --no-cache-dir -r requirements.txt

COPY alembic.ini ./
COPY migrations migrations
COPY porchlight porchlight

RUN useradd --uid 10001 porchlight && install -d -o porchlight /data/media
USER 10001
VOLUME /data/media

ENV MEDIA_DIRECTORY=/data/media UVICORN_HOST=0.0.0.0 UVICORN_PORT=8000
EXPOSE 8000

HEALTHCHECK --start-period=20s CMD ["python", "-c", "import urllib.request; urllib.request.urlopen('http://127.0.0.1:8000/health/ready')"]

# The keep-alive timeout exceeds Caddy's 2 minutes, so the proxy never reuses a connection that the server is closing.
CMD ["uvicorn", "porchlight.main:app", "--timeout-graceful-shutdown", "25", "--timeout-keep-alive", "130", "--ws-max-size", "262144", "--ws-per-message-deflate", "false", "--no-access-log", "--no-server-header"]
