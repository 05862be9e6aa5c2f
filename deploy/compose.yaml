# The server behind Caddy on one host. PostgreSQL runs elsewhere. See docs/deployment.md.
name: porchlight

x-server: &server
  build: ../server
  env_file: .env

x-logging: &logging
  driver: json-file
  options: { max-size: 20m, max-file: '5' }

services:
  migrate:
    <<: *server
    command: [alembic, upgrade, head]
    healthcheck:
      disable: true

  server:
    <<: *server
    restart: unless-stopped
    depends_on:
      migrate:
        condition: service_completed_successfully
    environment:
      MEDIA_DIRECTORY: /data/media
      # X-Forwarded-For and X-Forwarded-Proto count only from Caddy's address.
      FORWARDED_ALLOW_IPS: &caddy-address 172.28.0.2
    volumes:
      - media:/data/media
    # Longer than the server's graceful shutdown timeout.
    stop_grace_period: 30s
    logging: *logging

  caddy:
    image: caddy:2
    restart: unless-stopped
    environment:
      DOMAIN: ${DOMAIN:?Set DOMAIN in deploy/.env}
    ports:
      - '80:80'
      - '443:443'
      - '443:443/udp'
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data
    networks:
      default:
        ipv4_address: *caddy-address
    logging: *logging

networks:
  default:
    ipam:
      config:
        # Docker assigns addresses from ip_range only, so no other container can take Caddy's.
        - subnet: 172.28.0.0/24
          ip_range: 172.28.0.128/25

volumes:
  media:
  certificates:
