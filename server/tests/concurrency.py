import time
from concurrent.futures import ThreadPoolExecutor

# Only ends a hung test, so it is far above any expected duration.
TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.05


def run_concurrently(functions):
    with ThreadPoolExecutor(len(functions)) as executor:
        return [future.result() for future in [executor.submit(function) for function in functions]]


def wait_until(get_result):
    """Return the first truthy result of `get_result`."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"get_result returned {result!r} after {TIMEOUT_SECONDS=}")
        time.sleep(POLL_INTERVAL_SECONDS)
    return result
