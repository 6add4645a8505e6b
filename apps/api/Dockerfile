FROM python:3.11-slim-bookworm AS dependencies

RUN apt-get update \
  && apt-get install --yes --no-install-recommends build-essential libmariadb-dev pkg-config \
  && pip install --no-cache-dir "poetry>=2.5,<3"

WORKDIR /app
COPY apps/api/pyproject.toml apps/api/poetry.lock apps/api/poetry.toml ./
RUN poetry install --only main --no-interaction --compile


FROM python:3.11-slim-bookworm

RUN apt-get update \
  && apt-get install --yes --no-install-recommends curl libmariadb3 \
  && rm -rf /var/lib/apt/lists/* \
  && useradd --uid 10001 --no-create-home offhand \
  && install --directory --owner offhand /var/lib/offhand

ENV PATH=/app/.venv/bin:$PATH PYTHONUNBUFFERED=1

WORKDIR /app
COPY --from=dependencies /app/.venv .venv
COPY apps/api .

USER offhand
EXPOSE 8000
CMD ["gunicorn", "config.wsgi", "--bind", "0.0.0.0:8000", "--threads", "4", "--no-control-socket"]
