-- Prints the unique id of each installed plug-in. Ardour discovers them when its engine starts.
AudioEngine:set_backend("None (Dummy)", "", "")
AudioEngine:start()
for plugin in ARDOUR.LuaAPI.list_plugins():iter() do
  print(plugin.unique_id)
end
