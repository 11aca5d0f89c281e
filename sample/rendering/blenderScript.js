/**
 * Blender takes its orders in Python only. These load the model, trace each
 * shot of job.json and denoise it into rows of RGB floats, bottom row first.
 * Debian builds Blender without its denoiser, so that library is called here.
 */
export const blenderScript = `
import bpy, ctypes, json, math, numpy
job = json.load(open('job.json'))
bpy.ops.wm.read_factory_settings(use_empty=True)
bpy.ops.wm.obj_import(filepath='home.obj', forward_axis='Y', up_axis='Z')
scene = bpy.context.scene

def assign(target, **values):
    for name, value in values.items():
        setattr(target, name, value)
    return target

def place(data, position, bearing, tilt=90):
    thing = bpy.data.objects.new('thing', data)
    scene.collection.objects.link(thing)
    return assign(thing, location=position, rotation_euler=(math.radians(tilt), 0, -math.radians(bearing)))

for thing in list(scene.objects):
    look = job['materials'][thing.name]
    material = assign(bpy.data.materials.new(thing.name), use_nodes=True)
    material.cycles.sample_as_light = False
    thing.data.materials.clear()
    thing.data.materials.append(material)
    nodes, links = material.node_tree.nodes, material.node_tree.links
    shader = nodes.new(look['shader'])
    links.new(shader.outputs[0], nodes['Material Output'].inputs[0])
    for name, value in look['inputs'].items():
        shader.inputs[name].default_value = value
    if look['texture']:
        image = assign(nodes.new('ShaderNodeTexImage'), image=bpy.data.images.load(look['texture']))
        links.new(image.outputs[0], shader.inputs[0])
    if look['shader'] == 'ShaderNodeEmission':
        assign(thing, visible_shadow=False, visible_diffuse=False)

scene.world = assign(bpy.data.worlds.new('sky'), color=job['skyColour'])
assign(scene.world.cycles, sampling_method='NONE')
assign(scene.world.light_settings, **job['ambient'])
assign(scene.render, engine='CYCLES', use_persistent_data=True)
assign(scene.cycles, **job['cycles'])
sun = job['sun']
place(assign(bpy.data.lights.new('sun', 'SUN'), **sun['light']), (0, 0, 0), sun['bearing'], sun['tilt'])

scene.view_layers[0].cycles.denoising_store_passes = True
scene.use_nodes = True
tree = scene.node_tree
output = assign(tree.nodes.new('CompositorNodeOutputFile'), base_path=job['folder'])
assign(output.format, file_format='OPEN_EXR', exr_codec='NONE')
passes = {'color': 'Image', 'albedo': 'Denoising Albedo', 'normal': 'Denoising Normal'}
for name, source in passes.items():
    tree.links.new(tree.nodes['Render Layers'].outputs[source], output.file_slots.new(name))

def read_pass(name, width, height, margin):
    image = bpy.data.images.load(job['folder'] + '/' + name + '0001.exr')
    pixels = numpy.empty(width * height * 4, 'f')
    image.pixels.foreach_get(pixels)
    bpy.data.images.remove(image)
    return numpy.pad(pixels.reshape(height, width, 4)[:, :, :3], ((0, 0), (margin, margin), (0, 0)), 'wrap')

oidn = ctypes.CDLL('libOpenImageDenoise.so.2')
oidn.oidnNewDevice.restype = oidn.oidnNewFilter.restype = ctypes.c_void_p
device = ctypes.c_void_p(oidn.oidnNewDevice(1))
oidn.oidnSetDeviceInt(device, b'numThreads', scene.render.threads)
oidn.oidnSetDeviceBool(device, b'setAffinity', False)
oidn.oidnCommitDevice(device)

def denoise(images):
    images['output'] = numpy.empty_like(images['color'])
    denoiser = ctypes.c_void_p(oidn.oidnNewFilter(device, b'RT'))
    for name, pixels in images.items():
        layout = map(ctypes.c_size_t, (pixels.shape[1], pixels.shape[0], 0, 0, 0))
        oidn.oidnSetSharedFilterImage(denoiser, name.encode(), ctypes.c_void_p(pixels.ctypes.data), 3, *layout)
    oidn.oidnSetFilterBool(denoiser, b'hdr', True)
    oidn.oidnCommitFilter(denoiser)
    oidn.oidnExecuteFilter(denoiser)
    oidn.oidnReleaseFilter(denoiser)
    assert oidn.oidnGetDeviceError(device, None) == 0, 'The denoiser failed.'
    return images['output']

for shot in job['shots']:
    lights = [
        place(assign(bpy.data.lights.new('window', 'AREA'), shape='RECTANGLE', size=light['size'][0],
                     size_y=light['size'][1], energy=light['watts'], color=job['windowColour']),
              light['position'], light['bearing'])
        for light in shot['lights']]
    camera = assign(bpy.data.cameras.new('camera'), clip_end=2000, **shot['camera'])
    camera.cycles.panorama_type = 'EQUIRECTANGULAR'
    scene.camera = place(camera, shot['position'], shot['heading'])
    width, height, margin = shot['width'], shot['height'], shot['margin']
    assign(scene.render, resolution_x=width, resolution_y=height)
    scene.cycles.samples = shot['samples']
    bpy.ops.render.render()
    clean = denoise({name: read_pass(name, width, height, margin) for name in passes})
    clean[:, margin:margin + width].tofile(shot['key'] + '.floats')
    for light in lights:
        bpy.data.objects.remove(light)
`;
