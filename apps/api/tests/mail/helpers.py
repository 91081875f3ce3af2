from email import message_from_bytes, policy


def list_emails(smtp_server, recipient):
    return [
        message_from_bytes(envelope.content, policy=policy.default)
        for envelope in smtp_server.envelopes
        if envelope.rcpt_tos == [recipient]
    ]


def get_body(email, subtype="plain"):
    return email.get_body([subtype]).get_content().replace("\r\n", "\n")
