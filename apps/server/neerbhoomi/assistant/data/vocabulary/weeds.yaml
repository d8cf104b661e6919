attribute:
  sedges: sedge, sedges, nut grass, nutgrass, nutsedge, cyperus, motha, मोथा, கோரை, korai
  broadleaf: bathuwa, बथुवा, jangli palak, जंगली पालक, hirankhuri, हिरनखुरी
  weed: sedge, sedges, nut grass, nutgrass, nutsedge, bathuwa, बथुवा, jangli palak, जंगली पालक, hirankhuri, हिरनखुरी
