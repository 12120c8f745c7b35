/** The build puts it here, and in descriptor.json for hosts that list modules. */
declare const DESCRIPTOR: import('@webaudiomodules/api').WamDescriptor;
