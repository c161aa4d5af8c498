paths:
  /readyz:
    get:
      operationId: getReadiness
      summary: Tells a load balancer whether to send traffic to this node.
      description: A node that cannot reach PostgreSQL or receive other nodes' events answers 503 unavailable.
      security: []
      responses:
        '204': {description: The node can serve requests and sockets.}
        default: {$ref: '#/components/responses/Error'}
