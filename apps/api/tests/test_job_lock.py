from epingle.job_lock import run_job_exclusively


async def test_job_is_skipped_while_another_run_holds_its_lock(context):
    run_count = 0

    async def start_second_run(job_context):
        nonlocal run_count
        run_count += 1
        await run_job_exclusively(job_context, start_second_run)

    await run_job_exclusively(context, start_second_run)

    assert run_count == 1
