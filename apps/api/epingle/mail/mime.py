"""MIME encoding of an `OutgoingEmail`.

This module uses the `compat32` API because `EmailMessage` decodes RFC 2047 sequences that users
type in a subject, and folds a long `List-Unsubscribe` URL into encoded words.
"""

from email import charset, policy
from email.header import Header
from email.mime.multipart import MIMEMultipart
from email.mime.nonmultipart import MIMENonMultipart
from email.utils import formataddr, formatdate, make_msgid, parseaddr

from epingle.mail.mailer import OutgoingEmail

MAX_LINE_LENGTH = 998
SMTP_POLICY = policy.compat32.clone(linesep="\r\n", max_line_length=MAX_LINE_LENGTH)
# Quoted-printable output never contains "=_".
PART_BOUNDARY = "=_alternative"
BODY_CHARSET = charset.Charset("utf-8")
BODY_CHARSET.body_encoding = charset.QP


def encode_subject(subject: str) -> str:
    line = " ".join(subject.splitlines())
    is_literal = line.isascii() and line.isprintable() and "=?" not in line
    return line if is_literal else Header(line, "utf-8", header_name="Subject").encode()


def encode_mime_message(email: OutgoingEmail, mail_from: str) -> bytes:
    default_sender_name, sender_address = parseaddr(mail_from)
    message = MIMEMultipart("alternative", PART_BOUNDARY)
    message["From"] = formataddr((email.sender_name or default_sender_name, sender_address))
    message["Subject"] = encode_subject(email.subject)
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=sender_address.rpartition("@")[2])
    for name, value in email.headers.items():
        message[name] = value
    for subtype, content in (("plain", email.text), ("html", email.html)):
        part = MIMENonMultipart("text", subtype)
        part.set_payload(content, BODY_CHARSET)
        message.attach(part)
    # A non-ASCII address is raw UTF-8 (RFC 6532), which `compat32` cannot write.
    return f"To: {email.recipient}\r\n".encode() + message.as_bytes(policy=SMTP_POLICY)
