import { MAP_FONT_STACK } from '@dispatch/common/api/province';
import { gzipSync } from 'node:zlib';
import type { FastifyInstance, FastifyReply } from 'fastify';
import Joi from 'joi';
import { readGlyphRanges } from '../../province/map/glyphs';
import { MAP_THEMES } from '../../province/map/map-colors';
import { createMapStyle } from '../../province/map/map-style';
import { MAX_TILE_ZOOM } from '../../province/map/tile-set';
import type { ServerContext } from '../../server-context';

const STYLE_CACHE_CONTROL = 'public, max-age=3600';
const IMMUTABLE_CACHE_CONTROL = 'public, max-age=31536000, immutable';
const EMPTY_GLYPH_RANGE = gzipSync('');

interface TileParams {
  version: string;
  zoom: number;
  x: number;
  y: number;
}

interface GlyphParams {
  fontStack: string;
  range: string;
}

const tileIndexSchema = Joi.number()
  .integer()
  .min(0)
  .less(Joi.ref('zoom', { adjust: (zoom: number) => 2 ** zoom }))
  .messages({ 'number.less': '{{#label}} must be less than 2 to the power of zoom' });

const tileParamsSchema = Joi.object<TileParams, true>({
  version: Joi.string().hex(),
  zoom: Joi.number().integer().min(0).max(MAX_TILE_ZOOM),
  x: tileIndexSchema,
  y: tileIndexSchema,
});

const glyphParamsSchema = Joi.object<GlyphParams, true>({
  fontStack: Joi.string().valid(MAP_FONT_STACK),
  range: Joi.string().pattern(/^\d+-\d+$/),
});

function sendGzip(reply: FastifyReply, contentType: string, body: Buffer): FastifyReply {
  return reply.type(contentType).header('content-encoding', 'gzip').send(body);
}

export function registerMapRoutes(app: FastifyInstance, context: ServerContext): void {
  const { province, settings } = context;
  const glyphRanges = readGlyphRanges();

  for (const theme of MAP_THEMES) {
    app.get(`/map/styles/${theme}.json`, { config: { roles: 'public' } }, (_request, reply) => {
      reply.header('cache-control', STYLE_CACHE_CONTROL);
      const style = createMapStyle(province, theme, settings.PUBLIC_URL);
      return sendGzip(reply, 'application/json', gzipSync(JSON.stringify(style)));
    });
  }

  app.get<{ Params: TileParams }>(
    '/map/tiles/:version/:zoom/:x/:y.pbf',
    { config: { roles: 'public' }, schema: { params: tileParamsSchema } },
    ({ params: { version, zoom, x, y } }, reply) => {
      const tileSet = province.getTileSet();
      // A style cached before a re-import names the previous version. It gets the current tiles.
      const isCurrent = version === tileSet.version;
      reply.header('cache-control', isCurrent ? IMMUTABLE_CACHE_CONTROL : STYLE_CACHE_CONTROL);
      const tile = tileSet.getTile(zoom, x, y);
      if (!tile) return reply.code(204).send();
      return sendGzip(reply, 'application/vnd.mapbox-vector-tile', tile);
    },
  );

  app.get<{ Params: GlyphParams }>(
    '/map/glyphs/:fontStack/:range.pbf',
    { config: { roles: 'public' }, schema: { params: glyphParamsSchema } },
    ({ params }, reply) => {
      // A failed glyph request can hide a whole tile, so a range that the font lacks is empty.
      const glyphs = glyphRanges.get(params.range) ?? EMPTY_GLYPH_RANGE;
      reply.header('cache-control', IMMUTABLE_CACHE_CONTROL);
      return sendGzip(reply, 'application/x-protobuf', glyphs);
    },
  );
}
