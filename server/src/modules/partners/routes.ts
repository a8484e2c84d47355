import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../settings/field-schemas.js';
import { partnerCodeSchema, partnerRequestSchema } from './schemas.js';
import {
  confirmPartnership,
  createPartnerCode,
  endPartnership,
  requestPartnership,
} from './service.js';

export const partnerRoutes = [
  defineRoute({
    method: 'post',
    path: '/partner-codes',
    operationId: 'createPartnerCode',
    summary: 'Issue a one-time code for another department to redeem',
    access: 'admin',
    response: partnerCodeSchema,
    handle: (context) => createPartnerCode(context),
  }),
  defineRoute({
    method: 'post',
    path: '/partners',
    operationId: 'requestPartnership',
    summary: "Redeem another department's code",
    access: 'admin',
    body: partnerRequestSchema,
    handle: (context) => requestPartnership(context, context.body.code),
  }),
  defineRoute({
    method: 'post',
    path: '/partners/:id/confirm',
    operationId: 'confirmPartnership',
    summary: "Confirm the department that redeemed this department's code",
    access: 'admin',
    params: idParamsSchema,
    handle: (context) => confirmPartnership(context, context.params.id),
  }),
  defineRoute({
    method: 'delete',
    path: '/partners/:id',
    operationId: 'endPartnership',
    summary: 'End a partnership or a request, and every share between the two departments',
    access: 'admin',
    params: idParamsSchema,
    handle: (context) => endPartnership(context, context.params.id),
  }),
];
