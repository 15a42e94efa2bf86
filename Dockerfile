# The full image has the compiler that better-sqlite3 needs when it finds no prebuilt binary.
FROM node:22-bookworm AS build
WORKDIR /source
COPY . .
RUN npm ci \
  && npm pack --pack-destination /tmp \
  && npm install --global --prefix /opt/arts-events /tmp/arts-events-*.tgz

FROM node:22-bookworm-slim
COPY --from=build /opt/arts-events /opt/arts-events
ENV PATH=/opt/arts-events/bin:$PATH \
  NODE_ENV=production \
  ARTS_DATA_DIR=/data \
  ARTS_HOST=0.0.0.0
RUN install --directory --owner node --group node --mode 700 /data
USER node
VOLUME /data
EXPOSE 3000
ENTRYPOINT ["arts-events"]
CMD ["serve"]
