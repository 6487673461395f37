-- Exports the master over the session range. Ardour's own export tool is not used because it does
-- not compensate plug-in latency before Ardour 9, which shifts stems against each other.
local session_directory, snapshot_name, preset_id, output_directory, output_name = table.unpack(arg)

AudioEngine:set_backend("None (Dummy)", "", "")
assert(load_session(session_directory, snapshot_name))

-- Plug-ins report their latency, and Ardour applies it, during the next audio cycles.
local cycle_count, timeout_ms = 16, 300000
assert(ARDOUR.LuaAPI.wait_for_process_callback(cycle_count, timeout_ms))

local export = Session:simple_export()
assert(export:set_preset(preset_id))
export:set_folder(output_directory)
export:set_name(output_name)
assert(export:run_export())
