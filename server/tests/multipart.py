"""Fragments of a multipart body, for tests that control how it is split into chunks."""

MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=boundary"}
FILE_PART_HEADER = (
    b'--boundary\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n'
)
FINAL_BOUNDARY = b"\r\n--boundary--\r\n"
