def get_tier(client):
    return client.get("/me").json["tier"]


def get_entitlement(client):
    return client.get("/entitlements").json["items"][0]
