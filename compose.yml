name: offhand

# The integration tests read the Django services' commands from this file and run them directly.
x-django: &django
  build:
    context: .
    dockerfile: apps/api/Dockerfile
  restart: unless-stopped
  logging:
    # Docker's default driver never rotates, and every poll writes an access log line.
    driver: local
  environment:
    API_HOST: ${API_HOST:?}
    DJANGO_SECRET_KEY: ${DJANGO_SECRET_KEY:?}
    DATABASE_URL: mysql://offhand:${MYSQL_PASSWORD:?}@mysql:3306/offhand
    REDIS_URL: redis://redis:6379/0
    EMAIL_URL: ${EMAIL_URL:?}
    EMAIL_FROM: ${EMAIL_FROM:?}
    SMS_WEBHOOK_URL: ${SMS_WEBHOOK_URL:-}
    PUSH_WEBHOOK_URL: ${PUSH_WEBHOOK_URL:-}
    WEBHOOK_SECRET: ${WEBHOOK_SECRET:-}
    S3_BUCKET: ${S3_BUCKET:-}
    S3_ENDPOINT_URL: ${S3_ENDPOINT_URL:-}
    S3_REGION: ${S3_REGION:-}
    S3_ACCESS_KEY_ID: ${S3_ACCESS_KEY_ID:-}
    S3_SECRET_ACCESS_KEY: ${S3_SECRET_ACCESS_KEY:-}
    WEB_CONCURRENCY: ${WEB_CONCURRENCY:-2}
  volumes:
    - media:/var/lib/offhand
  depends_on:
    migrate:
      condition: service_completed_successfully
    redis:
      condition: service_healthy

services:
  caddy:
    image: caddy:2-alpine
    restart: unless-stopped
    environment:
      API_HOST: ${API_HOST:?}
    ports:
      - "80:80"
      - "443:443"
    volumes:
      - ./infra/Caddyfile:/etc/caddy/Caddyfile:ro
      - caddy:/data
    depends_on:
      - api
      - websocket

  api:
    <<: *django
    # --keep-alive exceeds Caddy's 120 s, so that Caddy never reuses a connection that is closing.
    command: >-
      gunicorn config.wsgi --bind 0.0.0.0:8000 --threads 4 --keep-alive 130
      --no-control-socket --access-logfile -
    healthcheck:
      test: 'curl --fail --silent --header "Host: $$API_HOST" http://127.0.0.1:8000/health'
      interval: 30s
      timeout: 5s

  websocket:
    <<: *django
    command: >-
      daphne config.asgi:application --bind 0.0.0.0 --port 8000
      --websocket-max-message-size 4096 --websocket-max-frame-size 4096
    ulimits:
      nofile: 65536

  worker:
    <<: *django
    command: celery --app config worker --concurrency 4 --without-gossip --without-mingle

  scheduler:
    <<: *django
    command: celery --app config beat --schedule /var/lib/offhand/celerybeat-schedule

  migrate:
    <<: *django
    command: python manage.py migrate --no-input
    restart: "no"
    depends_on:
      mysql:
        condition: service_healthy

  mysql:
    image: mysql:8.4
    restart: unless-stopped
    # The binary log would keep sign-in codes and deleted accounts' data for 30 days.
    command: --character-set-server=utf8mb4 --innodb-buffer-pool-size=1G --skip-log-bin
    environment:
      MYSQL_DATABASE: offhand
      MYSQL_USER: offhand
      MYSQL_PASSWORD: ${MYSQL_PASSWORD:?}
      MYSQL_RANDOM_ROOT_PASSWORD: "yes"
    volumes:
      - mysql:/var/lib/mysql
    healthcheck:
      # Over TCP, which the temporary server of the first start does not listen on.
      test: mysqladmin ping --host 127.0.0.1 --silent
      interval: 5s
      start_period: 2m

  redis:
    image: redis:7-alpine
    restart: unless-stopped
    # MySQL records every pending job, so Redis needs no persistence.
    command: redis-server --save ""
    healthcheck:
      test: redis-cli ping
      interval: 5s

volumes:
  caddy:
  media:
  mysql:
